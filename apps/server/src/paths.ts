import { fileURLToPath } from 'node:url';

// src/ and dist/ are siblings, so these paths also resolve from the production bundle.
export const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../migrations', import.meta.url));
export const DATA_DIRECTORY = fileURLToPath(new URL('../data', import.meta.url));
export const TEMPLATES_DIRECTORY = fileURLToPath(new URL('../templates', import.meta.url));
export const ASSETS_DIRECTORY = fileURLToPath(new URL('../assets', import.meta.url));
