import type { ReactNode } from 'react';

import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../list/ScrollContent';
import { NotFoundState } from './NotFoundState';

export function NotFoundScreen({ message }: { message?: string }): ReactNode {
  return (
    <Screen header={<Header />}>
      <ScrollContent>
        <NotFoundState message={message} />
      </ScrollContent>
    </Screen>
  );
}
