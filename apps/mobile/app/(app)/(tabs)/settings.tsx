export { SettingsScreen as default } from '@/components/setting/SettingsScreen';
