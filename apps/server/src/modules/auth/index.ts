export { authRoutes } from './routes';
export {
  authenticateSessionToken,
  createSession,
  generateToken,
  hashToken,
  revokeUserSessions,
} from './sessions';
export { consumeSignInCode, sendSignInCode } from './signInCodes';
export { authenticateSocketToken } from './socketTokens';
