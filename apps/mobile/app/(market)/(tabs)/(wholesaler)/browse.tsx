export { Browse as default } from '@/components/offers/browse';
