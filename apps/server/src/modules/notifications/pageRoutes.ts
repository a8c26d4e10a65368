import { appPathSchema, NOTIFICATION_TOPICS } from '@townlane/contract';
import type { Response } from 'express';
import { z } from 'zod';

import type { Context } from '../../context';
import { defineRoute, type Route } from '../../http/route';
import { sendPage } from '../web';
import { saveSetting } from './settingQueries';
import { parseUnsubscribeToken, type Subscription } from './unsubscribeTokens';

const tokenQuerySchema = z.object({ token: z.string().default('') });

function sendUnsubscribePage(
  context: Context,
  response: Response,
  templateName: string,
  subscription: Subscription | null,
): void {
  if (subscription) {
    const topicName = NOTIFICATION_TOPICS[subscription.topic].label.toLowerCase();
    sendPage(context, response, templateName, { title: 'Unsubscribe', topicName });
  } else {
    sendPage(context, response.status(400), 'notifications/invalidLink', { title: 'Unsubscribe' });
  }
}

export const notificationPageRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/unsubscribe',
    summary:
      'Ask whether to stop one topic’s emails. Mail scanners open links, so it changes nothing',
    access: 'public',
    query: tokenQuerySchema,
    contentType: 'text/html',
    handle({ context, query, response }) {
      const subscription = parseUnsubscribeToken(context.config.authSecret, query.token);
      sendUnsubscribePage(context, response, 'notifications/unsubscribe', subscription);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/unsubscribe',
    summary: 'Stop one topic’s emails, from the page or by RFC 8058 one-click',
    access: 'public',
    query: tokenQuerySchema,
    contentType: 'text/html',
    // The page must follow the commit.
    managesTransaction: true,
    async handle({ context, query, response }) {
      const subscription = parseUnsubscribeToken(context.config.authSecret, query.token);
      if (subscription) {
        const { userId, topic } = subscription;
        await saveSetting(context.db, userId, { topic, channel: 'email', isEnabled: false });
      }
      sendUnsubscribePage(context, response, 'notifications/unsubscribed', subscription);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/open',
    summary: 'Link to a screen of the app, since mail clients remove links with its URL scheme',
    access: 'public',
    query: z.object({ path: z.string().optional() }),
    contentType: 'text/html',
    handle({ context, query, response }) {
      const path = appPathSchema.safeParse(query.path).data ?? '/notifications';
      const page = { title: 'Open the app', appUrl: `townlane:/${path}` };
      sendPage(context, response, 'notifications/openApp', page);
    },
  }),
];
