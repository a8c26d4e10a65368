import type { ReactNode } from 'react';

import { navigateBack } from '@/lib';

import { Header } from '../layout/Header';
import { Screen } from '../layout/Screen';
import { ScrollContent } from '../list/ScrollContent';
import { EmptyState, type EmptyStateProps } from './EmptyState';

/** Replaces a form that this user may not use, and says why. */
export function RefusalScreen(props: Omit<EmptyStateProps, 'action'>): ReactNode {
  return (
    <Screen background="card" header={<Header variant="modal" />}>
      <ScrollContent>
        <EmptyState {...props} action={{ label: 'Go back', onPress: navigateBack }} />
      </ScrollContent>
    </Screen>
  );
}
