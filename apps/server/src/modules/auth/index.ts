export { authRoutes } from './routes';
export {
  authenticateSessionToken,
  createSession,
  generateToken,
  hashToken,
  revokeUserSessions,
  SESSION_IDLE_DAYS,
} from './sessions';
export { consumeSignInCode, deleteSignInRecords, sendSignInCode } from './signInCodes';
export { authenticateSocketToken } from './socketTokens';
