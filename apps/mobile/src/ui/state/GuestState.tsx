import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { hrefs } from '@/lib';

import { ScrollContent } from '../list/ScrollContent';
import { EmptyState, type EmptyStateProps } from './EmptyState';

/** Tells a guest what a screen is for, and offers sign-in. */
export function GuestState(props: Omit<EmptyStateProps, 'action'>): ReactNode {
  return (
    <ScrollContent>
      <EmptyState
        {...props}
        action={{ label: 'Sign in', onPress: () => router.navigate(hrefs.signIn) }}
      />
    </ScrollContent>
  );
}
