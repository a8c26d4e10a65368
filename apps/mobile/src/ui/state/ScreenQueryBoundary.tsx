import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { DetailSkeleton } from './DetailSkeleton';
import { getDisplayData, QueryFallback, type QueryState } from './QueryBoundary';
import { RowsSkeleton, Skeleton, SkeletonBlock } from './Skeleton';
import { useRefetchOnFocus } from './useRefetchOnFocus';

function FormSkeleton(): ReactNode {
  return (
    <Skeleton count={4} className="gap-5 p-4">
      <SkeletonBlock className="h-4 w-1/3 rounded-xs" />
      <SkeletonBlock className="mt-2 h-[52px] rounded-md" />
    </Skeleton>
  );
}

function CardsSkeleton(): ReactNode {
  return (
    <View className="px-4 pt-2">
      <RowsSkeleton imageClassName="size-16 rounded-md" count={4} />
    </View>
  );
}

const LAYOUTS = {
  detail: { background: 'card', headerVariant: 'stack', skeleton: null },
  form: { background: 'card', headerVariant: 'modal', skeleton: <FormSkeleton /> },
  cards: { background: 'page', headerVariant: 'stack', skeleton: <CardsSkeleton /> },
} as const;

interface ScreenQueryBoundaryProps<Data> {
  query: QueryState<Data>;
  /** Whether `children` renders a DetailScreen, a FormScreen or a Screen of cards. */
  layout: keyof typeof LAYOUTS;
  children: (data: Data) => ReactNode;
}

/** A QueryBoundary around a whole screen, whose other states still need a way back. */
export function ScreenQueryBoundary<Data>({
  query,
  layout,
  children,
}: ScreenQueryBoundaryProps<Data>): ReactNode {
  useRefetchOnFocus(query);
  // A form outlives a 404 from a refetch, so it keeps its input and its submission gives the reason.
  const data = layout === 'form' ? query.data : getDisplayData(query);
  if (data !== undefined) return children(data);
  // Its hero extends under the status bar, so this skeleton is a screen of its own.
  if (layout === 'detail' && !query.error && !query.isPaused) return <DetailSkeleton />;

  const { background, headerVariant, skeleton } = LAYOUTS[layout];
  return (
    <Screen background={background} header={<Header variant={headerVariant} />}>
      <QueryFallback query={query} skeleton={skeleton} />
    </Screen>
  );
}
