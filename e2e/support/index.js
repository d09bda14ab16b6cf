import {test as baseTest, expect} from '@playwright/test';
import path from 'node:path';

import {createAppDriver} from './appDriver';
import {createCapture} from './capture';
import {createDevServer} from './devServer';
import * as serverDriver from './serverDriver';

export {expect};
export * from './factories';

// The browser itself logs every refused or offline request.
const FAILED_REQUEST_PREFIX = 'Failed to load resource';
const SERVER_START_TIMEOUT_MS = 120_000;

export const test = baseTest.extend({
  /** One server for each worker, because its jobs process the rows of every test that uses it. */
  server: [
    async ({}, use, {project, workerIndex}) => {
      const logPath = path.join(project.outputDir, `server-${workerIndex}.log`);
      const server = await createDevServer(logPath);
      try {
        await server.serveSeed(JSON.parse(process.env.E2E_SEED));
        process.env.E2E_API_URL = server.apiUrl;
        process.env.E2E_MAILBOX_PATH = server.mailboxPath;
        await use(serverDriver);
      } finally {
        await server.removeServer();
      }
    },
    {scope: 'worker', auto: true, timeout: SERVER_START_TIMEOUT_MS},
  ],

  /** Fails the test if the app logs an error or throws. */
  app: async ({page, server}, use) => {
    // Work that an earlier test left pending would raise this test's alerts.
    await server.runJobs();
    const errors = [];
    page.on('pageerror', error => errors.push(error.stack ?? error.message));
    page.on('console', message => {
      const text = message.text();
      if (
        message.type() === 'error' &&
        !text.startsWith(FAILED_REQUEST_PREFIX)
      ) {
        errors.push(text);
      }
    });
    // With a running Metro, saving a source file must not reload the page.
    await page.routeWebSocket(/\/(hot|message)\b/, () => {});
    await use(createAppDriver(page));
    expect(errors, 'errors in the browser console').toEqual([]);
  },

  capture: async ({page}, use, testInfo) => {
    await use(
      await createCapture(page, path.basename(testInfo.file, '.spec.js')),
    );
  },
});
