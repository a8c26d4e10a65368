import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { ConfirmationContext, ConfirmationSheet, type Confirmation } from './ConfirmationSheet';
import { ToastHost } from './ToastHost';
import { useIsSheetOpen } from './useIsSheetOpen';

/** On a phone, a sheet's aria-modal hides at most its own siblings from a screen reader. */
function ScreenContainer({ children }: { children: ReactNode }): ReactNode {
  const isSheetOpen = useIsSheetOpen();
  return (
    <View
      className="flex-1"
      collapsable={false}
      accessibilityElementsHidden={isSheetOpen}
      importantForAccessibility={isSheetOpen ? 'no-hide-descendants' : 'auto'}
    >
      {children}
    </View>
  );
}

/** Hosts sheets, confirmations and toasts above every screen. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<{ key: number; confirmation: Confirmation } | null>(null);
  const requestConfirmation = useCallback((confirmation: Confirmation) => {
    setRequest((previous) => ({ key: (previous?.key ?? 0) + 1, confirmation }));
  }, []);

  return (
    <ConfirmationContext value={requestConfirmation}>
      <BottomSheetModalProvider>
        <ScreenContainer>{children}</ScreenContainer>
        {request ? <ConfirmationSheet key={request.key} {...request.confirmation} /> : null}
      </BottomSheetModalProvider>
      <ToastHost />
    </ConfirmationContext>
  );
}
