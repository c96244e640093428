export { InspectionScreen as default } from '@/components/delivery/InspectionScreen';
