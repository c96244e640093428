export { UnitsScreen as default } from '@/components/unit/UnitsScreen';
