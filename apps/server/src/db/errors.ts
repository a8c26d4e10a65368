// SQLSTATE: foreign_key_violation, serialization_failure, deadlock_detected.
const CONFLICT_CODES = new Set(['23503', '40001', '40P01']);

// SQLSTATE classes: connection exception, insufficient resources, and operator intervention,
// which includes statement_timeout.
const UNAVAILABLE_CLASS_PATTERN = /^(08|53|57)[0-9A-Z]{3}$/;
const SOCKET_ERROR_CODES = new Set([
  'ECONNREFUSED',
  'ECONNRESET',
  'EPIPE',
  'ETIMEDOUT',
  'ENOTFOUND',
  'EAI_AGAIN',
  'EHOSTUNREACH',
  'ENETUNREACH',
]);
// pg and pg-pool raise these without a code.
const UNAVAILABLE_MESSAGE_PATTERN =
  /^(timeout exceeded when trying to connect|Connection terminated|Query read timeout|Client has encountered a connection error)/;

function getErrorCode(error: Error): string {
  return 'code' in error ? String(error.code) : '';
}

/** True when a concurrent transaction caused `error`, so that a retry can succeed. */
export function isWriteConflictError(error: Error): boolean {
  return CONFLICT_CODES.has(getErrorCode(error));
}

export function isDatabaseUnavailableError(error: unknown): boolean {
  if (!(error instanceof Error)) return false;
  const code = getErrorCode(error);
  return (
    UNAVAILABLE_CLASS_PATTERN.test(code) ||
    SOCKET_ERROR_CODES.has(code) ||
    UNAVAILABLE_MESSAGE_PATTERN.test(error.message)
  );
}
