import type { SavedSearch } from '@townlane/contract';

import { FILTERS } from '../browse/filters';
import { KINDS } from '../kinds';

const NO_BREAK_SPACE = '\u00a0';

/** A title such as "Cars", and a summary such as "Chicago · For sale · Up to $18,000". */
export function describeSavedSearch({ search, cityName, cityCurrency }: SavedSearch): {
  title: string;
  summary: string;
} {
  const { q, kind, dealType } = search;
  const kindLabel = kind && KINDS[kind].pluralLabel;
  const facts = [
    cityName,
    q && kindLabel,
    dealType && `For ${dealType}`,
    ...Object.values(FILTERS).map((filter) => filter.formatValue(search, cityCurrency)),
  ];
  return {
    title: q ? `“${q}”` : (kindLabel ?? 'All listings'),
    summary: facts.flatMap((fact) => (fact ? fact.replace(/ /g, NO_BREAK_SPACE) : [])).join(' · '),
  };
}
