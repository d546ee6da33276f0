export { ConversationsScreen as default } from '@/features/messaging/ConversationsScreen';
