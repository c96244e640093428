export { DeliveriesScreen as default } from '@/components/delivery/DeliveriesScreen';
