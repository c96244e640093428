export { UsersScreen as default } from '@/components/admin/UsersScreen';
