export { ImportScreen as default } from '@/components/unit/ImportScreen';
