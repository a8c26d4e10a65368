import type { ReactNode } from 'react';

import { isNotFoundError } from '@/api';

import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../list/ScrollContent';
import { DetailSkeleton } from './DetailSkeleton';
import { FooterSkeleton } from './FooterSkeleton';
import { NotFoundScreen } from './NotFoundScreen';
import { getDisplayData, QueryFallback, type QueryState } from './QueryBoundary';
import { RowsSkeleton } from './RowsSkeleton';
import { Skeleton, SkeletonBlock } from './Skeleton';
import { useRefetchOnFocus } from './useRefetchOnFocus';

function FormSkeleton(): ReactNode {
  return (
    <Skeleton count={4} className="gap-5 pt-2">
      <SkeletonBlock className="h-4 w-1/3 rounded-xs" />
      <SkeletonBlock className="mt-2 h-[52px] rounded-md" />
    </Skeleton>
  );
}

const LAYOUTS = {
  detail: { background: 'card', headerVariant: 'stack', skeleton: <DetailSkeleton /> },
  form: { background: 'card', headerVariant: 'modal', skeleton: <FormSkeleton /> },
  cards: {
    background: 'page',
    headerVariant: 'stack',
    skeleton: <RowsSkeleton imageClassName="size-20 rounded-md" count={4} />,
  },
} as const;

interface ScreenQueryBoundaryProps<Data> {
  query: QueryState<Data>;
  /** Whether `children` renders a screen with a header of its own, a form or a column of cards. */
  layout: keyof typeof LAYOUTS;
  title?: string;
  /** Replaces the layout's own. For `detail` it is a whole screen, with its header. */
  skeleton?: ReactNode;
  notFoundMessage?: string;
  children: (data: Data) => ReactNode;
}

/** A QueryBoundary around a whole screen, whose other states still need a way back. */
export function ScreenQueryBoundary<Data>({
  query,
  layout,
  title,
  skeleton = LAYOUTS[layout].skeleton,
  notFoundMessage,
  children,
}: ScreenQueryBoundaryProps<Data>): ReactNode {
  useRefetchOnFocus(query);
  // A form outlives a 404 from a refetch, so it keeps its input and its submission gives the reason.
  const data = layout === 'form' ? query.data : getDisplayData(query);
  if (data !== undefined) return children(data);
  if (isNotFoundError(query.error)) return <NotFoundScreen message={notFoundMessage} />;

  const isLoading = !query.error && !query.isPaused;
  if (isLoading && layout === 'detail') return skeleton;

  const { background, headerVariant } = LAYOUTS[layout];
  return (
    <Screen background={background} header={<Header variant={headerVariant} title={title} />}>
      <ScrollContent>
        <QueryFallback query={query} skeleton={skeleton} />
      </ScrollContent>
      {isLoading && layout === 'form' ? <FooterSkeleton /> : null}
    </Screen>
  );
}
