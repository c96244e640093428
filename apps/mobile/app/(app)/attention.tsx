export { AttentionScreen as default } from '@/components/dashboard/AttentionScreen';
