export { VisitScreen as default } from '@/components/visit/VisitScreen';
