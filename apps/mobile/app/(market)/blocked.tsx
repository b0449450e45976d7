export { BlockedList as default } from '@/components/moderation/blocked-list';
