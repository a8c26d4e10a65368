import { captureException, init, type ErrorEvent } from '@sentry/react-native';

import type { CrashReporter } from '@/device';

const SENSITIVE_PATTERNS = {
  queryString: /\?[^\s"']+/g,
  emailAddress: /[^\s"'@]{1,64}@[^\s"'@]+/g,
  token: /[\w-]{32,}/g,
  coordinate: /-?\b\d{1,3}\.\d{3,}/g,
  signInCode: /\b\d{6}\b/g,
};

function redactText(text: string | undefined): string | undefined {
  let redactedText = text;
  for (const pattern of Object.values(SENSITIVE_PATTERNS)) {
    redactedText = redactedText?.replace(pattern, '[redacted]');
  }
  return redactedText;
}

function redactEvent(event: ErrorEvent): ErrorEvent {
  const exceptions = event.exception?.values?.map((exception) => ({
    ...exception,
    value: redactText(exception.value),
  }));
  return {
    ...event,
    message: redactText(event.message),
    exception: exceptions && { values: exceptions },
    breadcrumbs: undefined,
    extra: undefined,
    request: undefined,
    user: undefined,
  };
}

/** Sentry sends in the background, so an unreachable server never affects the app. */
export function createCrashReporter(dsn: string | undefined): CrashReporter {
  if (!dsn) return { captureError() {} };

  init({
    dsn,
    sendDefaultPii: false,
    // The native SDKs record request URLs, the socket's token included, and a native crash
    // bypasses beforeSend and beforeBreadcrumb. This limit applies to them too.
    maxBreadcrumbs: 0,
    enableCaptureFailedRequests: false,
    enableAutoSessionTracking: false,
    beforeSend: redactEvent,
  });
  return { captureError: (error) => void captureException(error) };
}
