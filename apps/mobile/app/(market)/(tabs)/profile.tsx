export { Profile as default } from '@/components/account/profile';
