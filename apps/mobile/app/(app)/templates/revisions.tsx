export { RevisionsScreen as default } from '@/components/template/RevisionScreens';
