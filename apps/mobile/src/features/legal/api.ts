import type { LegalDocument, LegalDocumentName, Operator } from '@townlane/contract';

import type { ApiClient } from '@/api';

export function fetchLegalDocument(
  api: ApiClient,
  name: LegalDocumentName,
): Promise<LegalDocument> {
  return api.get(`/legal/${name}`);
}

export function fetchOperator(api: ApiClient): Promise<Operator> {
  return api.get('/operator');
}
