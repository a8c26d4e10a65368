import {
  legalDocumentNameSchema,
  legalDocumentSchema,
  operatorSchema,
  type LegalDocumentName,
} from '@townlane/contract';
import { z } from 'zod';

import { defineRoute, type Route } from '../../http/route';
import { formatPageDate, sendPage } from '../web';
import { getLegalDocument, getOperator } from './service';

function defineLegalPage(name: LegalDocumentName, summary: string): Route {
  return defineRoute({
    method: 'get',
    path: `/${name}`,
    summary,
    access: 'public',
    contentType: 'text/html',
    handle({ context, response }) {
      const document = getLegalDocument(context.config, name);
      const updatedDate = formatPageDate(document.updatedOn);
      sendPage(context, response, 'legal', { ...document, updatedDate });
    },
  });
}

export const legalRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/operator',
    summary: 'Get the name and contact details of the operator',
    access: 'public',
    response: operatorSchema,
    handle: ({ context }) => getOperator(context.config),
  }),
  defineRoute({
    method: 'get',
    path: '/legal/:name',
    summary: 'Get the terms of use or the privacy notice',
    access: 'public',
    params: z.object({ name: legalDocumentNameSchema }),
    response: legalDocumentSchema,
    handle: ({ context, params }) => getLegalDocument(context.config, params.name),
  }),
  defineLegalPage('terms', 'The terms of use as a web page'),
  defineLegalPage('privacy', 'The privacy notice as a web page'),
];
