import type { SavedSearch } from '@townlane/contract';
import type { ReactNode } from 'react';

import { useWriteGuard } from '@/auth';
import { useDeleteSavedSearch, useToggleSearchAlerts } from '@/features/savedSearches';
import { OverflowMenu, useConfirmation } from '@/ui';

import { describeSavedSearch } from './describeSavedSearch';

interface SavedSearchMenuProps {
  savedSearch: SavedSearch;
  onDeleted?: () => void;
}

export function SavedSearchMenu({ savedSearch, onDeleted }: SavedSearchMenuProps): ReactNode {
  const guardWrite = useWriteGuard();
  const requestConfirmation = useConfirmation();
  const { mutate: toggleAlerts } = useToggleSearchAlerts();
  const { mutate: deleteSearch } = useDeleteSavedSearch();
  const { id, hasAlerts } = savedSearch;

  function confirmDeletion(): void {
    requestConfirmation({
      title: 'Delete this saved search?',
      message: 'You’ll stop hearing about its new matches.',
      confirmLabel: 'Delete',
      isDestructive: true,
      onConfirm: () => deleteSearch(id, { onSuccess: () => onDeleted?.() }),
    });
  }

  return (
    <OverflowMenu
      title={`Options for ${describeSavedSearch(savedSearch).title}`}
      actions={[
        {
          label: hasAlerts ? 'Turn off alerts' : 'Turn on alerts',
          icon: hasAlerts ? 'notifications-off-outline' : 'notifications-outline',
          onPress: () => guardWrite(() => toggleAlerts(savedSearch)),
        },
        {
          label: 'Delete saved search',
          icon: 'trash-outline',
          isDestructive: true,
          onPress: () => guardWrite(confirmDeletion),
        },
      ]}
    />
  );
}
