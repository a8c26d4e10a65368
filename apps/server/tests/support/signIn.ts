import { extractSignInCode } from '@townlane/dev/mail/smtpServer';

import type { ServerUnderTest } from './setUpTestServer';

/** Requests a code through the API and reads it from the email. */
export async function requestSignInCode(server: ServerUnderTest, email: string) {
  await server.guest.post('/auth/request-code', { email }).expect(204);
  return extractSignInCode(server.smtpServer.receivedMails.at(-1));
}

export function verifySignInCode(server: ServerUnderTest, email: string, code: string) {
  return server.guest.post('/auth/verify', { email, code });
}

export async function signInUser(server: ServerUnderTest, email: string) {
  return verifySignInCode(server, email, await requestSignInCode(server, email));
}
