export { HomeScreen as default } from '@/components/keyboards/HomeScreen';
