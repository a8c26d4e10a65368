export { useOpenConversation } from './useOpenConversation';
