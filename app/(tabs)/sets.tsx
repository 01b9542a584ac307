export { SetsScreen as default } from '@/components/sets/SetsScreen';
