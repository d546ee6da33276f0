export { ConversationScreen as default } from '@/features/messaging/conversations/ConversationScreen';
