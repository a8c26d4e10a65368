import {
  createPageSchema,
  idParamsSchema,
  notificationSchema,
  notificationSettingSchema,
  notificationSettingsSchema,
  pageQuerySchema,
  pushTokenSchema,
  unreadNotificationCountSchema,
} from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import { replacePushToken } from './pushTokenQueries';
import { countUnreadNotifications } from './queries';
import { getNotificationPage, markNotificationsRead } from './service';
import { listSettings, saveSetting } from './settingQueries';

export const notificationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    summary: 'List the caller’s notifications, newest first',
    access: 'user',
    query: pageQuerySchema,
    response: createPageSchema(notificationSchema),
    handle: ({ context, user, query }) => getNotificationPage(context, user.id, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/unread-count',
    summary: 'Count the caller’s unread notifications, up to 100',
    access: 'user',
    response: unreadNotificationCountSchema,
    handle: async ({ context, user }) => ({
      unreadCount: await countUnreadNotifications(context.db, user.id, context.now),
    }),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read',
    summary: 'Mark all the caller’s notifications as read',
    access: 'user',
    handle: ({ context, user }) => markNotificationsRead(context, user.id),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/:id/read',
    summary: 'Mark one of the caller’s notifications as read',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, user, params }) => markNotificationsRead(context, user.id, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/me/notification-settings',
    summary: 'Get the caller’s setting for each topic and channel',
    access: 'user',
    response: notificationSettingsSchema,
    handle: async ({ context, user }) => ({ settings: await listSettings(context.db, user.id) }),
  }),
  defineRoute({
    method: 'patch',
    path: '/me/notification-settings',
    summary: 'Turn one topic on or off for one channel',
    access: 'user',
    body: notificationSettingSchema,
    handle: ({ context, user, body }) => saveSetting(context.db, user.id, body),
  }),
  defineRoute({
    method: 'put',
    path: '/me/push-token',
    summary: 'Register the device token of this session, until it ends',
    access: 'user',
    body: pushTokenSchema,
    handle: ({ context, user, body }) => replacePushToken(context.db, user.sessionId, body),
  }),
];
