export { createPreferencesStore, type Preferences } from './preferencesStore';
export { createSessionStore, SESSION_STORAGE_KEY, type SessionState } from './sessionStore';
