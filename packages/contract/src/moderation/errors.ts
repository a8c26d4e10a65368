import type { ErrorDefinition } from '../common';
import { MAX_WATCHED_TERMS } from './terms';

export const MODERATION_ERRORS = {
  own_content: { status: 409, message: 'You can’t report something of your own.' },
  report_exists: { status: 409, message: 'You’ve already reported this. We’re looking into it.' },
  report_resolved: { status: 409, message: 'This report has already been handled.' },
  not_restorable: { status: 409, message: 'This has already been restored, or was deleted.' },
  moderator_account: { status: 409, message: 'A moderator’s account can’t be suspended.' },
  term_exists: { status: 409, message: 'That term is already on the list.' },
  term_limit: {
    status: 409,
    message: `The list holds up to ${MAX_WATCHED_TERMS} terms. Remove one first.`,
  },
} satisfies Record<string, ErrorDefinition>;
