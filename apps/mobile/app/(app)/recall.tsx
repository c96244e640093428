export { RecallScreen as default } from '@/components/recall/RecallScreen';
