import { createContext, use } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const CONTENT_END_SPACING = 24;

/** The height of the controls that float over the bottom of the screens inside it. */
export const BottomOverlayContext = createContext(0);

/** The padding that lets scrolling content clear the home indicator and the tab bar. */
export function useBottomPadding(): number {
  return useSafeAreaInsets().bottom + use(BottomOverlayContext) + CONTENT_END_SPACING;
}
