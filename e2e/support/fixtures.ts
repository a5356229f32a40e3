import http from 'node:http';
import { test as base, expect, type Page } from '@playwright/test';
import { ErrorMonitor } from './ErrorMonitor';
import { QuestionBank } from './QuestionBank';
import { TestAccount } from './TestAccount';

// Node and uvicorn both close an idle connection after 5 s, so a reused one can be reset mid-request.
http.globalAgent = new http.Agent({ keepAlive: false });

interface TestFixtures {
  /** Fails the test if a page logs an error. */
  errorMonitor: ErrorMonitor;
  /** A new account on the server. No page is signed in to it. */
  account: TestAccount;
  /** A page that shares no storage with `page`. */
  secondDevicePage: Page;
}

interface WorkerFixtures {
  bank: QuestionBank;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  baseURL: ({}, provide) => provide(process.env.PREVIEW_URL),
  bank: [
    async ({}, provide) => provide(await QuestionBank.download()),
    { scope: 'worker' },
  ],
  account: async ({}, provide) => provide(await TestAccount.register()),
  errorMonitor: [
    async ({ context }, provide) => {
      const errorMonitor = new ErrorMonitor();
      errorMonitor.watchContext(context);
      await provide(errorMonitor);
      expect(errorMonitor.errors, 'console and page errors').toEqual([]);
    },
    { auto: true },
  ],
  secondDevicePage: async ({ browser, errorMonitor }, provide) => {
    const context = await browser.newContext();
    errorMonitor.watchContext(context);
    await provide(await context.newPage());
    await context.close();
  },
});

export { expect };
