import { useEffect } from 'react';
import { createStore, useStore } from 'zustand';

const openSheetStore = createStore(() => ({ count: 0 }));

export function useCountOpenSheet(isOpen: boolean): void {
  useEffect(() => {
    if (!isOpen) return;
    openSheetStore.setState(({ count }) => ({ count: count + 1 }));
    return () => openSheetStore.setState(({ count }) => ({ count: count - 1 }));
  }, [isOpen]);
}

/** True while any sheet covers the screen. */
export function useIsSheetOpen(): boolean {
  return useStore(openSheetStore, ({ count }) => count > 0);
}
