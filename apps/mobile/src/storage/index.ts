export { createPreferencesStore, type Preferences } from './preferencesStore';
export { createSessionStore, type SessionState } from './sessionStore';
