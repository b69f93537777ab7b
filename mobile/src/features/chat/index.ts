export { ChatUpdates } from './ChatUpdates';
export { ConversationScreen } from './conversation/ConversationScreen';
export { ChatsScreen } from './list/ChatsScreen';
export { useOpenChat } from './useOpenChat';
export { useUnreadCount } from './useUnreadCount';
