export { openConversation, publishConversationChange } from './conversationService';
export { replyTimeJob } from './jobs';
export { markConversationRead, storeMessage } from './messageService';
export { recomputeReplyTime } from './replyTimeQueries';
export { chatRoutes } from './routes';
