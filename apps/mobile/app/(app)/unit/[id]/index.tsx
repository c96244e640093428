export { UnitScreen as default } from '@/components/unit/UnitScreen';
