import {test as baseTest, expect} from '@playwright/test';
import path from 'node:path';

import {createAppDriver} from './appDriver';
import {createCapture} from './capture';
import * as serverDriver from './serverDriver';

export {expect};
export * from './factories';

// The browser itself logs every refused or offline request.
const FAILED_REQUEST_PREFIX = 'Failed to load resource';

export const test = baseTest.extend({
  server: [serverDriver, {scope: 'worker'}],

  /** Fails the test if the app logs an error or throws. */
  app: async ({page}, use) => {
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
