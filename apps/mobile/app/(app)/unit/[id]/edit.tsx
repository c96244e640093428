export { EditUnitScreen as default } from '@/components/unit/UnitFormScreen';
