import { randomUUID } from 'node:crypto';

import { legalDocumentSchema } from '@townlane/contract';
import { extractSignInCode } from '@townlane/dev/mail/smtpServer';
import { createTestListing } from '@townlane/dev/testing/factories/listings';
import { createTestModerator, suspendTestUser } from '@townlane/dev/testing/factories/moderation';
import { createTestUser } from '@townlane/dev/testing/factories/users';
import { describe, expect, it } from 'vitest';

import { setUpTestServer } from '../support/setUpTestServer';

const server = await setUpTestServer({
  OPERATOR_NAME: 'Lake <b>& Loop</b> LLC',
  OPERATOR_ADDRESS: '1 Main St, Chicago',
});

function submitForm(path, fields) {
  return server.guest.post(path).type('form').send(fields);
}

async function requestCode(email) {
  await submitForm('/delete-account', { email }).expect(200);
  return extractSignInCode(server.smtpServer.receivedMails.at(-1));
}

async function deleteByCode(email) {
  return submitForm('/delete-account/confirm', { email, code: await requestCode(email) });
}

describe('the deletion page', () => {
  it('hides the account’s content once the code is confirmed', async () => {
    const user = await createTestUser(server);
    const listing = await createTestListing(user);

    await deleteByCode(user.email.toUpperCase());

    expect((await server.guest.get(`/listings/${listing.id}`)).status).toBe(404);
  });

  it('accepts a code that is typed with a space', async () => {
    const { email } = await createTestUser(server);
    const code = (await requestCode(email)).replace(/^.../, '$& ');

    const { text } = await submitForm('/delete-account/confirm', { email, code });

    expect(text).toContain('Your account is being deleted');
  });

  it('works for a suspended account', async () => {
    const user = await createTestUser(server);
    await suspendTestUser(await createTestModerator(server), user.id);

    const { text } = await deleteByCode(user.email);

    expect(text).toContain('Your account is being deleted');
  });

  it('refuses the code of another email', async () => {
    const user = await createTestUser(server);
    const code = await requestCode(`${randomUUID()}@example.com`);

    const { text } = await submitForm('/delete-account/confirm', {
      email: user.email,
      code,
    }).expect(400);

    expect(text).toContain('That code is wrong');
    expect((await user.get('/me')).body.deletionRequestedAt).toBeNull();
  });

  it('does not reveal before the code whether an account exists', async () => {
    const emails = [(await createTestUser(server)).email, `${randomUUID()}@example.com`];

    const [knownPage, unknownPage] = await Promise.all(
      emails.map(async (email) =>
        (await submitForm('/delete-account', { email })).text.replaceAll(email, ''),
      ),
    );

    expect(knownPage).toBe(unknownPage);
  });

  it('says so when a proven email has no account', async () => {
    const { text } = await deleteByCode(`${randomUUID()}@example.com`);

    expect(text).toContain('nothing to delete');
  });

  it('shows a malformed email again as text', async () => {
    const { text } = await submitForm('/delete-account', { email: '"><b>dana' }).expect(400);

    expect(text).toContain('value="&quot;&gt;&lt;b&gt;dana"');
  });
});

describe.each(['terms', 'privacy'])('the %s document', (name) => {
  it('names the operator from the configuration', async () => {
    const { body } = await server.guest.get(`/legal/${name}`);

    expect(legalDocumentSchema.parse(body).sections.at(-1).items).toEqual([
      'Operator: Lake <b>& Loop</b> LLC',
      'Address: 1 Main St, Chicago',
      'Support: support@townlane.example',
      'Account deletion without the app: http://townlane.example/delete-account',
    ]);
  });

  it('has the same paragraphs on the web', async () => {
    const { body } = await server.guest.get(`/legal/${name}`);

    const { text } = await server.guest.get(`/${name}`).expect('Content-Type', /html/);

    const paragraphs = body.sections.flatMap((section) => section.paragraphs);
    expect(paragraphs.filter((paragraph) => !text.includes(paragraph))).toEqual([]);
  });

  it('escapes the operator’s name on the web', async () => {
    const { text } = await server.guest.get(`/${name}`).expect(200);

    expect(text).not.toContain('<b>');
  });
});

it('serves no file outside the listed assets', async () => {
  const response = await server.guest.get('/assets/..%2Fpackage.json');

  expect(response.status).toBe(404);
});
