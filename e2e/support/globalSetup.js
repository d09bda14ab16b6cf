import {randomUUID} from 'node:crypto';
import {once} from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import os from 'node:os';
import path from 'node:path';
import serveStatic from 'serve-static';

import {startExpo, startPython} from '../../dev/scripts/commands';
import {
  LOOPBACK_HOST,
  stopProcess,
  waitForSuccess,
  waitForUrl,
} from '../../dev/scripts/processes';
import {startSmtpSink} from '../../dev/scripts/smtpSink';

const cleanupSteps = [];

async function runCleanup() {
  for (const step of cleanupSteps.reverse()) {
    await step().catch(error => console.error(error.message));
  }
}

async function startPreview(runDirectory) {
  const outputDirectory = path.join(runDirectory, 'preview');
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

/** A new database name on the server that DATABASE_URL names. */
function createDatabaseUrl() {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///certame');
  url.pathname = `/certame_e2e_${randomUUID().slice(0, 8)}`;
  return url.href;
}

async function startApi(runDirectory, logPath) {
  const mailboxPath = path.join(runDirectory, 'mailbox.jsonl');
  fs.writeFileSync(mailboxPath, '');
  const smtpSink = await startSmtpSink(email =>
    fs.appendFileSync(mailboxPath, `${JSON.stringify(email)}\n`),
  );
  cleanupSteps.push(smtpSink.stop);

  const {default: getPort} = await import('get-port');
  const port = String(await getPort({host: LOOPBACK_HOST}));
  const apiUrl = `http://${LOOPBACK_HOST}:${port}`;
  const logDescriptor = fs.openSync(logPath, 'a');
  const startCommand = (...args) =>
    startPython(['-m', 'dev', ...args], {
      stdio: ['ignore', logDescriptor, logDescriptor],
      env: environment,
    });
  const environment = {
    DATABASE_URL: createDatabaseUrl(),
    PUBLIC_URL: apiUrl,
    SMTP_URL: smtpSink.url,
    STORAGE_DIRECTORY: path.join(runDirectory, 'storage'),
  };

  cleanupSteps.push(async () => waitForSuccess(startCommand('drop-database')));
  try {
    await waitForSuccess(startCommand('prepare'));
    const api = startCommand('serve', '--port', port);
    cleanupSteps.push(() => stopProcess(api));
    await waitForUrl(`${apiUrl}/health`, api);
  } catch (error) {
    throw new Error(`${error.message}\n${fs.readFileSync(logPath, 'utf8')}`);
  }
  return {apiUrl, mailboxPath};
}

/** Starts the preview and a server with its own database. Returns the teardown. */
export default async function globalSetup(config) {
  const runDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'certame-e2e-'));
  cleanupSteps.push(() => fs.promises.rm(runDirectory, {recursive: true}));
  const {outputDir} = config.projects[0];
  fs.mkdirSync(outputDir, {recursive: true});

  try {
    process.env.E2E_PREVIEW_URL ||= await startPreview(runDirectory);
    const {apiUrl, mailboxPath} = await startApi(
      runDirectory,
      path.join(outputDir, 'server.log'),
    );
    process.env.E2E_API_URL = apiUrl;
    process.env.E2E_MAILBOX_PATH = mailboxPath;
  } catch (error) {
    await runCleanup();
    throw error;
  }
  return runCleanup;
}
