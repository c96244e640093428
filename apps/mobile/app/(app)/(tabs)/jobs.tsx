export { JobsScreen as default } from '@/components/installation/JobsScreen';
