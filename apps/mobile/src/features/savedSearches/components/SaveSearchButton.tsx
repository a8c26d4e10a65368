import { getSearchKey, type ListingSearch } from '@townlane/contract';
import type { ReactNode } from 'react';

import { getPagedItems } from '@/api';
import { useWriteGuard } from '@/auth';
import { usePushPrompt } from '@/features/notifications';
import { MAX_CONTROL_FONT_SCALE } from '@/theme';
import { Button, Icon, Text, Touchable } from '@/ui';

import { useDeleteSavedSearch, useSavedSearches, useSaveSearch } from '../hooks';

interface SaveSearchButtonProps {
  search: ListingSearch;
  /** `compact` sits in the results header, and `full` under an empty state. */
  variant: 'compact' | 'full';
}

/** Saves the search, or removes it if it is saved. */
export function SaveSearchButton({ search, variant }: SaveSearchButtonProps): ReactNode {
  const guardWrite = useWriteGuard();
  const promptForPush = usePushPrompt();
  const saveSearch = useSaveSearch();
  const deleteSearch = useDeleteSavedSearch();
  const searchKey = getSearchKey(search);
  const { data, isEnabled } = useSavedSearches();
  // After a 401 the cache still holds the account's searches, which a guest must not toggle.
  const savedSearch = getPagedItems(isEnabled ? data : undefined).find(
    (candidate) => getSearchKey(candidate.search) === searchKey,
  );
  const isPending = saveSearch.isPending || deleteSearch.isPending;
  const icon = savedSearch ? 'bookmark' : 'bookmark-outline';

  function toggleSaved(): void {
    if (savedSearch) return deleteSearch.mutate(savedSearch.id);
    saveSearch.mutate(search, {
      onSuccess: () => promptForPush('We’ll tell you when a new listing matches your search.'),
    });
  }

  if (variant === 'full') {
    return (
      <Button
        variant="text"
        icon={icon}
        label={savedSearch ? 'Saved for new matches' : 'Tell me about new matches'}
        isLoading={isPending}
        onPress={() => guardWrite(toggleSaved)}
        className="-mt-9 self-center"
      />
    );
  }
  return (
    <Touchable
      aria-label={savedSearch ? 'Remove saved search' : 'Save search'}
      disabled={isPending}
      onPress={() => guardWrite(toggleSaved)}
      className="min-h-11 flex-row items-center gap-1"
    >
      <Icon name={icon} size={16} color="primary" />
      <Text
        variant="detail"
        weight="semibold"
        color="primary"
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
      >
        {savedSearch ? 'Saved' : 'Save'}
      </Text>
    </Touchable>
  );
}
