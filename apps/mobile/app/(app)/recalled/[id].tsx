export { RecalledScreen as default } from '@/components/recall/RecallScreen';
