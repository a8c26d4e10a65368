import type { ErrorDefinition } from '../common';

export const ACCOUNT_ERRORS = {
  invalid_code: {
    status: 400,
    message: 'That code is wrong or has expired. Check it, or ask for a new one.',
  },
  sign_in_limit: { status: 429, message: 'Too many tries for this email. Try again in an hour.' },
  mail_unavailable: { status: 503, message: 'We couldn’t send the email. Please try again.' },
  account_suspended: { status: 403, message: 'This account is suspended. Contact support.' },
  deletion_pending: {
    status: 403,
    message: 'This account is being deleted. Cancel the deletion to continue.',
  },
} satisfies Record<string, ErrorDefinition>;
