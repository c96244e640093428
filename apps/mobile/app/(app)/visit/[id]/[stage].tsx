export { VisitChecksScreen as default } from '@/components/visit/VisitChecksScreen';
