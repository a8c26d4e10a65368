import { createRemoteBackend } from '@townlane/dev/testing/remoteBackend';

export const backend = createRemoteBackend(JSON.parse(process.env.TEST_BACKEND_ADDRESSES));
