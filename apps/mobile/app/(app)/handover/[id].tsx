export { HandoverScreen as default } from '@/components/installation/HandoverScreen';
