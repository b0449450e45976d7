export { MyOffers as default } from '@/components/offers/my-offers';
