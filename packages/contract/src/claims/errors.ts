import type { ErrorDefinition } from '../common';

export const CLAIM_ERRORS = {
  business_claimed: { status: 409, message: 'This business already has an owner on Townlane.' },
  claim_exists: { status: 409, message: 'We’re already checking your claim for this business.' },
  claim_decided: { status: 409, message: 'This claim has already been decided.' },
  own_claim: { status: 403, message: 'Another moderator has to approve your own claim.' },
} satisfies Record<string, ErrorDefinition>;
