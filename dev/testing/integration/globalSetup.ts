import path from 'node:path';
import { startServer, stopServer } from './serverProcess';

/** Starts the server, and passes its addresses to `realServer` in the test processes. */
export async function setUpServer(contentDirectory: string): Promise<void> {
  try {
    const { apiUrl, databaseUrl, logPath } =
      await startServer(contentDirectory);
    process.env.INTEGRATION_API_URL = apiUrl;
    process.env.INTEGRATION_DATABASE_URL = databaseUrl;
    process.env.INTEGRATION_LOG_PATH = logPath;
  } catch (error) {
    // Jest skips the global teardown after a failed setup.
    await Promise.allSettled([stopServer()]);
    throw error;
  }
}

export default function setUpIntegrationTests(): Promise<void> {
  return setUpServer(path.join(__dirname, 'content'));
}
