import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { LegalDocument, LegalDocumentName, Operator } from '@townlane/contract';

import { useApi } from '@/runtime';

import { fetchLegalDocument, fetchOperator } from './api';

export function useLegalDocument(name: LegalDocumentName): UseQueryResult<LegalDocument> {
  const api = useApi();
  return useQuery({ queryKey: ['legal', name], queryFn: () => fetchLegalDocument(api, name) });
}

export function useOperator(): Operator | undefined {
  const api = useApi();
  return useQuery({ queryKey: ['legal', 'operator'], queryFn: () => fetchOperator(api) }).data;
}
