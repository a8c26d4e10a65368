import type { ErrorDefinition } from '../common';

export const FAVOURITE_ERRORS = {
  favourite_limit: { status: 409, message: 'Your favourites are full. Remove some to add more.' },
} satisfies Record<string, ErrorDefinition>;
