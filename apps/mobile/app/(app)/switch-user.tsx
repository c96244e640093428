export { SwitchUserScreen as default } from '@/components/auth/AuthScreens';
