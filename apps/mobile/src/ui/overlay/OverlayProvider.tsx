import { BottomSheetModalProvider } from '@gorhom/bottom-sheet';
import { useCallback, useState, type ReactNode } from 'react';

import { ConfirmationContext, ConfirmationSheet, type Confirmation } from './ConfirmationSheet';
import { ToastHost } from './ToastHost';

/** Hosts sheets, confirmations and toasts above every screen. */
export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<{ key: number; confirmation: Confirmation } | null>(null);
  const requestConfirmation = useCallback((confirmation: Confirmation) => {
    setRequest((previous) => ({ key: (previous?.key ?? 0) + 1, confirmation }));
  }, []);

  return (
    <ConfirmationContext value={requestConfirmation}>
      <BottomSheetModalProvider>
        {children}
        {request ? <ConfirmationSheet key={request.key} {...request.confirmation} /> : null}
      </BottomSheetModalProvider>
      <ToastHost />
    </ConfirmationContext>
  );
}
