import type { ReactNode } from 'react';

import { EmptyState, Row, RowGroup } from '@/ui';

/** The dashboard of a user who has no business yet. */
export function OwnerInvitation({ onRegister }: { onRegister: () => void }): ReactNode {
  return (
    <>
      <EmptyState
        illustration="store"
        title="Put your business on Townlane"
        message="Listing is free and takes two minutes."
        action={{ label: 'Register business', onPress: onRegister }}
      />
      <RowGroup>
        <Row
          icon="search-outline"
          label="Get found"
          description="In search and on the map, right away"
        />
        <Row
          icon="file-tray-full-outline"
          label="Win jobs"
          description="Answer quote requests from your city"
        />
        <Row
          icon="megaphone-outline"
          label="Spread the word"
          description="Post stories, campaigns and events"
        />
      </RowGroup>
    </>
  );
}
