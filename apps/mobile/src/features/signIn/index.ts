export { usePendingSignInRestore } from './hooks';
export { SignInScreen } from './screens/SignInScreen';
