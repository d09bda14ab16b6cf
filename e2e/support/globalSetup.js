import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import serveStatic from 'serve-static';

import {startExpo} from '../../dev/scripts/commands';
import {LOOPBACK_HOST, waitForSuccess} from '../../dev/scripts/processes';
import {createDevServer} from './devServer';

const cleanupSteps = [];

async function runCleanup() {
  for (const step of cleanupSteps.reverse()) {
    await step().catch(error => console.error(error.message));
  }
}

async function startPreview() {
  const outputDirectory = fs.mkdtempSync(
    path.join(os.tmpdir(), 'certame-preview-'),
  );
  cleanupSteps.push(() => fs.promises.rm(outputDirectory, {recursive: true}));
  await waitForSuccess(
    startExpo(['export', '--platform', 'web', '--output-dir', outputDirectory]),
  );
  const serveFile = serveStatic(outputDirectory);
  const indexPage = fs.readFileSync(path.join(outputDirectory, 'index.html'));
  const server = http.createServer((request, response) =>
    serveFile(request, response, () => response.end(indexPage)),
  );
  await once(server.listen(0, LOOPBACK_HOST), 'listening');
  cleanupSteps.push(async () => server.close());
  return `http://${LOOPBACK_HOST}:${server.address().port}`;
}

async function storeSeed(outputDirectory) {
  const server = await createDevServer(path.join(outputDirectory, 'seed.log'));
  cleanupSteps.push(server.removeServer);
  return server.storeSeed();
}

/** Starts the preview and stores the seed that each worker copies. Returns the teardown. */
export default async function globalSetup(config) {
  const [preview, seed] = await Promise.allSettled([
    process.env.E2E_PREVIEW_URL || startPreview(),
    storeSeed(config.projects[0].outputDir),
  ]);
  const error = preview.reason ?? seed.reason;
  if (error) {
    await runCleanup();
    throw error;
  }
  process.env.E2E_PREVIEW_URL = preview.value;
  process.env.E2E_SEED = JSON.stringify(seed.value);
  return runCleanup;
}
