import { readFileSync } from 'node:fs';
import type { ApiFactory } from '../../../src/services/api/Api';
import { createHttpApi } from '../../../src/services/api/httpApi';
import { waitUntil } from '../asyncHelpers';
import { runPython } from './serverProcess';

/** The development server prints each mail to its log. */
function findResetCode(email: string): string | undefined {
  const [, mail] = readFileSync(
    process.env.INTEGRATION_LOG_PATH!,
    'utf8',
  ).split(`Mail to ${email}`);
  return mail?.match(/\b\d{6}\b/)?.[0];
}

const createApi: ApiFactory = getAccessToken =>
  createHttpApi(process.env.INTEGRATION_API_URL!, getAccessToken);

/** The server that the integration project's global setup started. */
export const realServer = {
  createApi,
  async readResetCode(email: string): Promise<string> {
    await waitUntil(() => findResetCode(email) !== undefined);
    return findResetCode(email)!;
  },
  /** Runs the publisher's command line with `args`, and returns its standard output. */
  runPublisherCommand: (args: string[]): string =>
    runPython(
      ['-m', 'quartile', ...args],
      process.env.INTEGRATION_DATABASE_URL!,
    ),
};
