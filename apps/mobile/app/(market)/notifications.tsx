export { Inbox as default } from '@/components/notifications/inbox';
