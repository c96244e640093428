export { TemplatesScreen as default } from '@/components/template/TemplatesScreen';
