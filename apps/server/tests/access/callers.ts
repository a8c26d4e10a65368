/** The order of each case's statuses. The owner is the author of the scenario's records. */
export const CALLER_NAMES = ['guest', 'stranger', 'owner', 'moderator'];

export const allowEveryone = (status = 200) => [status, status, status, status];
export const allowSignedIn = (status = 200) => [401, status, status, status];
export const allowModerator = (status = 200) => [401, 403, 403, status];
export const allowOwner = (status = 200) => [401, 403, status, 403];
/** Others cannot tell that the record exists. */
export const allowOwnerPrivately = (status = 200) => [401, 404, status, 404];
