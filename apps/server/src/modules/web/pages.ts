import type { Response } from 'express';

import type { Context } from '../../context';
import { renderTemplate } from '../../templates';

interface PageData {
  title: string;
  /** Open Graph properties for link previews, such as `{ image: url }`. */
  openGraph?: Record<string, string>;
}

const dateFormat = new Intl.DateTimeFormat('en-US', { dateStyle: 'long', timeZone: 'UTC' });

export function formatPageDate(isoText: string): string {
  return dateFormat.format(new Date(isoText));
}

/** Sends `templates/<templateName>.eta` inside the shared layout. */
export function sendPage<Data extends PageData>(
  { config }: Context,
  response: Response,
  templateName: string,
  data: Data,
): void {
  const html = renderTemplate('layout', {
    title: data.title,
    openGraph: data.openGraph ?? {},
    operatorName: config.operatorName,
    supportEmail: config.supportEmail,
    bodyHtml: renderTemplate(templateName, data),
  });
  response.type('html').send(html);
}
