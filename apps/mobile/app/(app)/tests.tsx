export { TestsScreen as default } from '@/components/quality/TestsScreens';
