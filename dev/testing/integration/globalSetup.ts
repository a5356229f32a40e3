import { startServer, stopServer } from './serverProcess';

export default async function setUpServer(): Promise<void> {
  try {
    const { apiUrl, logPath } = await startServer();
    process.env.INTEGRATION_API_URL = apiUrl;
    process.env.INTEGRATION_LOG_PATH = logPath;
  } catch (error) {
    // Jest skips the global teardown after a failed setup.
    await Promise.allSettled([stopServer()]);
    throw error;
  }
}
