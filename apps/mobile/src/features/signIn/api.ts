import type { Session, VerifyCodeInput } from '@townlane/contract';

import type { ApiClient } from '@/api';

export function requestCode(api: ApiClient, email: string): Promise<void> {
  return api.post('/auth/request-code', { email });
}

export function verifyCode(api: ApiClient, input: VerifyCodeInput): Promise<Session> {
  return api.post('/auth/verify', input);
}
