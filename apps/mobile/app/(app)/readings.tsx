export { ReadingsScreen as default } from '@/components/quality/TestsScreens';
