import type { City, Session, User } from '@townlane/contract';

export interface TestAccountOptions {
  email?: string;
  displayName?: string;
  role?: User['role'];
}

/** What factories need of a server, whether it runs in the test's process or in a child process. */
export interface TestBackend {
  apiUrl: string;
  /** Signs in without a code, and creates the account if `email` is new. */
  createSession(options: TestAccountOptions): Promise<Session>;
  /** A US city that no other test on this server has been given. */
  allocateCity(): Promise<City>;
  /** Removes the owner, which leaves the business as an import would have created it. */
  unclaimBusiness(businessId: string): Promise<void>;
}
