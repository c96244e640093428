export { ReturnScreen as default } from '@/components/jobs/ReturnScreen';
