import {
  conversationSchema,
  conversationSubjectSchema,
  createPageSchema,
  idParamsSchema,
  messagePageSchema,
  pageQuerySchema,
  unreadMessageCountSchema,
} from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import { getConversation, getConversationPage, openConversation } from './conversationService';
import { countUnreadMessages } from './memberQueries';
import { getMessagePage } from './messageService';

export const chatRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/conversations',
    summary: 'List the caller’s conversations, most recently active first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(conversationSchema),
    handle: ({ context, user, query }) => getConversationPage(context, user.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/conversations',
    summary: 'Get or create the caller’s conversation about a business, listing or quote request',
    access: 'user',
    body: conversationSubjectSchema,
    response: conversationSchema,
    status: 201,
    handle: ({ context, user, body }) => openConversation(context, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/unread-count',
    summary: 'Count the caller’s unread messages',
    access: 'user',
    response: unreadMessageCountSchema,
    handle: ({ context, user }) => countUnreadMessages(context.db, user.id),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/:id',
    summary: 'Get a conversation',
    access: 'user',
    params: idParamsSchema,
    response: conversationSchema,
    handle: ({ context, user, params }) => getConversation(context, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/conversations/:id/messages',
    summary: 'List a conversation’s messages, newest first',
    access: 'user',
    params: idParamsSchema,
    query: pageQuerySchema,
    response: messagePageSchema,
    handle: ({ context, user, params, query }) =>
      getMessagePage(context, user.id, params.id, query),
  }),
];
