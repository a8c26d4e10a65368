import { captureException, init } from '@sentry/react-native';

import { createCrashReporter } from '@/native/createCrashReporter';

jest.mock('@sentry/react-native', () => ({ init: jest.fn(), captureException: jest.fn() }));

const DSN = 'https://key@sentry.example/1';

function getSentryOptions() {
  createCrashReporter(DSN);
  return init.mock.lastCall[0];
}

beforeEach(() => jest.clearAllMocks());

it('does not use Sentry without a DSN', () => {
  createCrashReporter(undefined).captureError(new Error('Render failed'));

  expect(init).not.toHaveBeenCalled();
  expect(captureException).not.toHaveBeenCalled();
});

it('passes an error to Sentry', () => {
  const error = new Error('Render failed');

  createCrashReporter(DSN).captureError(error);

  expect(captureException).toHaveBeenCalledWith(error);
});

it('turns off breadcrumbs and request capture, which the native SDKs read too', () => {
  expect(getSentryOptions()).toMatchObject({
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
    sendDefaultPii: false,
  });
});

it.each([
  ['wss://api.example/ws?token=abc failed', 'wss://api.example/ws[redacted] failed'],
  [`Bearer ${'aB3_-'.repeat(9)}`, 'Bearer [redacted]'],
  ['Code 482913 was refused', 'Code [redacted] was refused'],
  ['No city at 41.91823, -87.648', 'No city at [redacted], [redacted]'],
  ['No account for dana@example.com', 'No account for [redacted]'],
  ['Request failed with status 503', 'Request failed with status 503'],
])('sends "%s" as "%s"', (text, expectedText) => {
  const event = getSentryOptions().beforeSend({
    message: text,
    exception: { values: [{ type: 'Error', value: text }] },
  });

  expect(event).toEqual({
    message: expectedText,
    exception: { values: [{ type: 'Error', value: expectedText }] },
  });
});

it('drops the parts of an event that can hold user data', () => {
  const event = getSentryOptions().beforeSend({
    release: '1.2.3',
    breadcrumbs: [{ data: { url: '/businesses?lat=41.918' } }],
    extra: { __serialized__: { code: '482913' } },
    request: { headers: { Authorization: 'Bearer token' } },
    user: { email: 'dana@example.com' },
  });

  expect(event).toEqual({ release: '1.2.3' });
});
