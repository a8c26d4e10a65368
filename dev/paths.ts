import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));
export const DEV_TMP_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/tmp');
