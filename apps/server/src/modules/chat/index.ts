export { openConversation, publishConversationChange } from './conversationService';
export { handleChatFrame } from './frameHandlers';
export { replyTimeJob } from './jobs';
export { recountUnreadMessages } from './memberQueries';
export { markConversationRead, storeMessage } from './messageService';
export { recomputeReplyTime } from './replyTimeQueries';
export { chatRoutes } from './routes';
