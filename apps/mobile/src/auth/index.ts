export { useCurrentUser, useDataOwnerId, useSessionToken, useWriteGuard } from './hooks';
export {
  discardSession,
  endSession,
  revokeSignedOutTokens,
  startSession,
  updateSessionUser,
} from './session';
