export { NewMessageScreen as default } from '@/features/messaging/conversations/NewMessageScreen';
