import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { CreateReportInput, Report, ReportTarget, ReportTargetType } from '@townlane/contract';
import { createContext, use } from 'react';

import { INLINE_ERROR_META, invalidateScopes, type CreateRequest } from '@/api';
import { useWriteGuard } from '@/auth';
import { useRuntime } from '@/runtime';
import type { SheetAction } from '@/ui';

import { createReport } from './api';
import { formatReportTitle } from './targetLabels';

export const OpenReportSheetContext = createContext<((target: ReportTarget) => void) | null>(null);

/** Returns a function that creates the Report entry of a record's menu. */
export function useReportActionFactory(): (
  targetType: ReportTargetType,
  targetId: string,
) => SheetAction {
  const guardWrite = useWriteGuard();
  const openReportSheet = use(OpenReportSheetContext);
  if (!openReportSheet)
    throw new Error('useReportActionFactory must be called inside <ReportProvider>');

  return (targetType, targetId) => ({
    label: formatReportTitle(targetType),
    icon: 'flag-outline',
    onPress: () => guardWrite(() => openReportSheet({ targetType, targetId })),
  });
}

export function useCreateReport(): UseMutationResult<
  Report,
  Error,
  CreateRequest<CreateReportInput>
> {
  const { api, queryClient } = useRuntime();
  return useMutation({
    mutationFn: (request) => createReport(api, request),
    meta: INLINE_ERROR_META,
    onSuccess: () => invalidateScopes(queryClient, ['moderation']),
  });
}
