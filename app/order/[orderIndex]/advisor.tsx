export { OrderAdvisorScreen as default } from '@/components/shop/OrderAdvisorScreen';
