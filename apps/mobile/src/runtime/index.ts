export type { Runtime } from './createRuntime';
export { useApi, usePreference, useRuntime } from './hooks';
export { RuntimeProvider } from './RuntimeProvider';
