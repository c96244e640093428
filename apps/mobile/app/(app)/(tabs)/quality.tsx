export { QualityScreen as default } from '@/components/quality/QualityScreen';
