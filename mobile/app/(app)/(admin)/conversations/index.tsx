export { ConversationsScreen as default } from '@/features/messaging/conversations/ConversationsScreen';
