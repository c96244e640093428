export { InviteScreen as default } from '@/components/auth/AuthScreens';
