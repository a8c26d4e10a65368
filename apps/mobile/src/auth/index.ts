export { useCurrentUser, useSessionToken, useWriteGuard } from './hooks';
export { endSession, revokeSignedOutTokens, startSession, updateSessionUser } from './session';
