export { LoadScreen as default } from '@/components/load/LoadScreen';
