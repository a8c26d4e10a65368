import type { ReactNode } from 'react';

import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { NotFoundState } from './NotFoundState';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen header={<Header />}>
      <NotFoundState />
    </Screen>
  );
}
