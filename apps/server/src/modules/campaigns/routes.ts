import {
  businessPromotionsQuerySchema,
  campaignSchema,
  cityPromotionsQuerySchema,
  createCampaignSchema,
  createPageSchema,
  idParamsSchema,
  updateCampaignSchema,
} from '@townlane/contract';

import { defineRoute, type Route } from '../../http/route';
import {
  createCampaign,
  deleteCampaign,
  getCampaign,
  getCampaignPage,
  getBusinessCampaignPage,
  updateCampaign,
} from './service';

export const campaignRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/campaigns',
    summary: 'List a city’s running campaigns, ending soonest first',
    access: 'public',
    query: cityPromotionsQuerySchema,
    response: createPageSchema(campaignSchema),
    handle: ({ context, query }) =>
      getCampaignPage(context, { scope: 'city', cityId: query.cityId }, query),
  }),
  defineRoute({
    method: 'get',
    path: '/businesses/:id/campaigns',
    summary: 'List a business’s running campaigns, or all of them for its owner',
    access: 'public',
    params: idParamsSchema,
    query: businessPromotionsQuerySchema,
    response: createPageSchema(campaignSchema),
    handle: ({ context, user, params, query }) =>
      getBusinessCampaignPage(context, user?.id ?? null, params.id, query),
  }),
  defineRoute({
    method: 'post',
    path: '/campaigns',
    summary: 'Create a campaign',
    access: 'user',
    status: 201,
    body: createCampaignSchema,
    response: campaignSchema,
    handle: ({ context, user, body }) => createCampaign(context, user.id, body),
  }),
  defineRoute({
    method: 'get',
    path: '/campaigns/:id',
    summary: 'Get a campaign',
    access: 'public',
    params: idParamsSchema,
    response: campaignSchema,
    handle: ({ context, user, params }) => getCampaign(context, user?.id ?? null, params.id),
  }),
  defineRoute({
    method: 'patch',
    path: '/campaigns/:id',
    summary: 'Update a campaign',
    access: 'user',
    params: idParamsSchema,
    body: updateCampaignSchema,
    response: campaignSchema,
    handle: ({ context, user, params, body }) => updateCampaign(context, user.id, params.id, body),
  }),
  defineRoute({
    method: 'delete',
    path: '/campaigns/:id',
    summary: 'Delete a campaign',
    access: 'user',
    params: idParamsSchema,
    handle: ({ context, user, params }) => deleteCampaign(context, user.id, params.id),
  }),
];
