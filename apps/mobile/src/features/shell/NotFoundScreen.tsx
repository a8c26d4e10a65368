import type { ReactNode } from 'react';

import { Header, NotFoundState, Screen } from '@/ui';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen header={<Header />}>
      <NotFoundState />
    </Screen>
  );
}
