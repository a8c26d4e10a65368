export { openConversation, refreshConversations } from './conversationService';
export { handleChatFrame } from './frameHandlers';
export { replyTimeJob } from './jobs';
export { listConversationIds } from './memberQueries';
export { markConversationRead, storeMessage } from './messageService';
export { recomputeReplyTime } from './replyTimeQueries';
export { chatRoutes } from './routes';
