import type { Duration } from 'date-fns';

import type { ReceivedMail } from '../mail/smtpServer';
import { createApiClient, readSuccessBody } from './apiClient';
import type { TestBackend } from './TestBackend';

export interface BackendAddresses {
  apiUrl: string;
  previewUrl: string;
}

export interface RemoteBackend extends TestBackend, BackendAddresses {
  /** The latest code that the server emailed to `email`. */
  readSignInCode(email: string): Promise<string>;
  listMails(email: string): Promise<ReceivedMail[]>;
  /** Runs `action` while the server's clock is off by `offset`. Tests that share a server cannot use it. */
  runWithClockOffset<Result>(offset: Duration, action: () => Promise<Result>): Promise<Result>;
}

export function createRemoteBackend(addresses: BackendAddresses): RemoteBackend {
  const control = createApiClient(`${addresses.previewUrl}/test-control`);
  return {
    ...addresses,
    createSession: (options) => readSuccessBody(control.post('/sessions', options)),
    allocateCity: () => readSuccessBody(control.post('/cities')),
    unclaimBusiness: (businessId) =>
      readSuccessBody(control.delete(`/businesses/${businessId}/owner`)),
    async readSignInCode(email) {
      const { code } = await readSuccessBody<{ code: string }>(
        control.get('/sign-in-code', { email }),
      );
      return code;
    },
    listMails: (email) => readSuccessBody(control.get('/mails', { email })),
    async runWithClockOffset(offset, action) {
      await control.put('/clock-offset', offset);
      try {
        return await action();
      } finally {
        await control.put('/clock-offset', {});
      }
    },
  };
}
