export { RevisionScreen as default } from '@/components/template/RevisionScreens';
