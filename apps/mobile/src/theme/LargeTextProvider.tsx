import { createContext, use, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

// Reached at a font scale of 1.5 on a 390 pt screen, and of about 1.2 on a 320 pt one.
const MIN_SCALED_WIDTH = 265;

const HasLargeTextContext = createContext(false);

/** True when the system's text is too large for two columns, so that layouts must stack. */
export function useHasLargeText(): boolean {
  return use(HasLargeTextContext);
}

/** Subscribes to the window once, because every Text reads the result. */
export function LargeTextProvider({ children }: { children: ReactNode }): ReactNode {
  const { width, fontScale } = useWindowDimensions();
  const hasLargeText = width / fontScale < MIN_SCALED_WIDTH;
  return <HasLargeTextContext value={hasLargeText}>{children}</HasLargeTextContext>;
}
