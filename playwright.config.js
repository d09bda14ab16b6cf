const {defineConfig} = require('@playwright/test');
const os = require('node:os');

const {findChromium} = require('./e2e/support/chromium');

const MAX_WORKER_COUNT = 4;

// Workers inherit this, so that simultaneous runs keep their output apart.
process.env.E2E_RUN_ID ??= String(process.pid);

module.exports = defineConfig({
  globalSetup: './e2e/support/globalSetup.js',
  outputDir: `test-results/${process.env.E2E_RUN_ID}`,
  forbidOnly: Boolean(process.env.CI),
  // Each worker runs a browser and a server of its own.
  workers: Math.min(os.availableParallelism(), MAX_WORKER_COUNT),
  timeout: 120_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    viewport: {width: 390, height: 844},
    hasTouch: true,
    locale: 'pt-BR',
    timezoneId: 'America/Sao_Paulo',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: findChromium(),
      args: [
        '--no-proxy-server',
        '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
      ],
    },
  },
  projects: [
    {name: 'e2e', testDir: 'e2e', testIgnore: '**/screenshots/**'},
    {
      name: 'screenshots',
      testDir: 'e2e/screenshots',
      timeout: 300_000,
      use: {deviceScaleFactor: 2},
    },
  ],
});
