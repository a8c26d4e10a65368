import type { ReactNode } from 'react';

import { Header, NotFoundState, Screen } from '@/ui';

export function UnavailableScreen(): ReactNode {
  return (
    <Screen background="card" header={<Header />}>
      <NotFoundState />
    </Screen>
  );
}
