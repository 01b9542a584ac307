export { OrderScreen as default } from '@/components/shop/OrderScreen';
