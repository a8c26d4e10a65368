import type { ReportTarget } from '@townlane/contract';
import { useCallback, useState, type ReactNode } from 'react';

import { OpenReportSheetContext } from '../hooks';
import { ReportSheet } from './ReportSheet';

/** Hosts the report sheet above every screen, so that it can open after a sign-in. */
export function ReportProvider({ children }: { children: ReactNode }): ReactNode {
  const [request, setRequest] = useState<{ key: number; target: ReportTarget } | null>(null);
  const openReportSheet = useCallback((target: ReportTarget) => {
    setRequest((previous) => ({ key: (previous?.key ?? 0) + 1, target }));
  }, []);

  return (
    <OpenReportSheetContext value={openReportSheet}>
      {children}
      {request ? <ReportSheet key={request.key} target={request.target} /> : null}
    </OpenReportSheetContext>
  );
}
