import { createTestDatabase, dropDatabase } from '@townlane/dev/database/manageDatabases';
import { startTestServer } from '@townlane/dev/testing/testServer';

/** Migrates one template database, which each test file copies. */
export default async function createTemplateDatabase({ provide }) {
  const templateUrl = await createTestDatabase();
  try {
    const server = await startTestServer(templateUrl);
    await server.stop();
  } catch (error) {
    await dropDatabase(templateUrl);
    throw error;
  }
  provide('templateUrl', templateUrl);
  return () => dropDatabase(templateUrl);
}
