import type { ReactNode } from 'react';

import { Text } from '../primitives/Text';

/** Names the text that a search used in place of a misspelled one, if any. */
export function CorrectedQueryNotice({ text }: { text: string | null }): ReactNode {
  if (!text) return null;
  return (
    <Text variant="label" color="secondary" aria-live="polite">
      Showing results for{' '}
      <Text weight="semibold" color="main">
        {text}
      </Text>
    </Text>
  );
}
