import type { FilterProps } from '../filters';
import type { SearchView } from '../useSearchState';

/** What the list and the map of businesses both take. */
export interface ResultsProps extends FilterProps {
  text: string;
  onViewChange: (view: SearchView) => void;
  onOpenBusiness: () => void;
}
