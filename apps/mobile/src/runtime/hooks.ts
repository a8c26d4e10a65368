import { createContext, use } from 'react';
import { useStore } from 'zustand';

import type { ApiClient } from '@/api';
import type { Preferences } from '@/storage';

import type { Runtime } from './createRuntime';

export const RuntimeContext = createContext<Runtime | null>(null);

export function useRuntime(): Runtime {
  const runtime = use(RuntimeContext);
  if (!runtime) throw new Error('useRuntime must be called inside <App>');
  return runtime;
}

export function useApi(): ApiClient {
  return useRuntime().api;
}

export function usePreference<Name extends keyof Preferences>(name: Name): Preferences[Name] {
  return useStore(useRuntime().preferencesStore, (preferences) => preferences[name]);
}
