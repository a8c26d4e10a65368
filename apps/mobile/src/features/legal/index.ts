export { HelpSection } from './components/HelpSection';
export { AboutScreen } from './screens/AboutScreen';
export { PrivacyNoticeScreen, TermsScreen } from './screens/LegalScreens';
