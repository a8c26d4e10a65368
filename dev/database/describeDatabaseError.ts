// SQLSTATE: invalid_authorization_specification, invalid_password.
const LOGIN_ERROR_CODES = ['28000', '28P01'];
const INSUFFICIENT_PRIVILEGE_CODE = '42501';

/** Names the cause of a set-up failure, the server's address and the fix. */
export function describeDatabaseError(error: NodeJS.ErrnoException, databaseUrl: string): string {
  const { hostname, port, username } = new URL(databaseUrl);
  const address = `${hostname}:${port || 5432}`;
  const code = error.code ?? '';

  if (LOGIN_ERROR_CODES.includes(code) || error.message.startsWith('SASL')) {
    return (
      `PostgreSQL at ${address} refused the login of role "${username}". ` +
      'Create the role as the README shows, or set DATABASE_URL in .env.'
    );
  }
  if (code === INSUFFICIENT_PRIVILEGE_CODE) {
    return (
      `PostgreSQL at ${address} denies CREATEDB to role "${username}". ` +
      `As a superuser, run: ALTER ROLE "${username}" CREATEDB;`
    );
  }
  if (code.startsWith('E') || error.message.includes('timeout')) {
    return (
      `PostgreSQL is unreachable at ${address} (${code || error.message}). ` +
      'Start the server, or set DATABASE_URL in .env.'
    );
  }
  return `PostgreSQL at ${address} failed: ${error.message}`;
}
