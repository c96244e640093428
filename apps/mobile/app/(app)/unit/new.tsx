export { NewUnitScreen as default } from '@/components/unit/UnitFormScreen';
