export { ChatProvider } from './ChatProvider';
export { useUnsentMessageCount } from './chatStores';
export { useUnreadMessageCount } from './hooks';
export { BlockedUsersScreen } from './screens/BlockedUsersScreen';
export { ConversationScreen } from './screens/ConversationScreen';
export { MessagesScreen } from './screens/MessagesScreen';
export { useOpenConversation } from './useOpenConversation';
