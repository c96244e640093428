export { TemplateEditorScreen as default } from '@/components/template/TemplateEditorScreen';
