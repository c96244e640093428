export { ListImportScreen as default } from '@/components/template/ListImportScreen';
