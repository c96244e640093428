export { InboxScreen as default } from '@/components/setting/InboxScreen';
