import { Eta } from 'eta';

import { TEMPLATES_DIRECTORY } from './paths';

const eta = new Eta({ views: TEMPLATES_DIRECTORY, cache: true });

/** Renders `templates/<name>.eta`. Each `<%= %>` tag escapes its value as HTML. */
export function renderTemplate(name: string, data: object): string {
  return eta.render(name, data);
}
