import {randomUUID} from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import {startPython} from '../../dev/scripts/commands';
import {
  LOOPBACK_HOST,
  stopProcess,
  waitForSuccess,
  waitForUrl,
} from '../../dev/scripts/processes';
import {startSmtpSink} from '../../dev/scripts/smtpSink';

/** The URL of a database on the server that DATABASE_URL names. */
function buildDatabaseUrl(name) {
  const url = new URL(process.env.DATABASE_URL ?? 'postgresql:///certame');
  url.pathname = `/${name}`;
  return url.href;
}

/** Returns a dev server with its own database, files, port and SMTP sink, not yet running. */
export async function createDevServer(logPath) {
  const directory = fs.mkdtempSync(path.join(os.tmpdir(), 'certame-e2e-'));
  const mailboxPath = path.join(directory, 'mailbox.jsonl');
  fs.writeFileSync(mailboxPath, '');
  const smtpSink = await startSmtpSink(email =>
    fs.appendFileSync(mailboxPath, `${JSON.stringify(email)}\n`),
  );
  const {default: getPort} = await import('get-port');
  const port = String(await getPort({host: LOOPBACK_HOST}));
  const apiUrl = `http://${LOOPBACK_HOST}:${port}`;
  const databaseName = `certame_e2e_${randomUUID().slice(0, 8)}`;
  const storageDirectory = path.join(directory, 'storage');
  fs.mkdirSync(path.dirname(logPath), {recursive: true});
  const logDescriptor = fs.openSync(logPath, 'a');
  let apiProcess;

  function startCommand(...args) {
    return startPython(['-m', 'dev', ...args], {
      stdio: ['ignore', logDescriptor, logDescriptor],
      env: {
        DATABASE_URL: buildDatabaseUrl(databaseName),
        PUBLIC_URL: apiUrl,
        SMTP_URL: smtpSink.url,
        STORAGE_DIRECTORY: storageDirectory,
      },
    });
  }

  function throwWithLog(error) {
    throw new Error(`${error.message}\n${fs.readFileSync(logPath, 'utf8')}`);
  }

  return {
    apiUrl,
    mailboxPath,

    /** Stores the sample data, and returns where it is. */
    async storeSeed() {
      await waitForSuccess(startCommand('prepare')).catch(throwWithLog);
      return {databaseName, storageDirectory};
    },

    /** Serves a copy of the data that `storeSeed` stored for another server. */
    async serveSeed(seed) {
      fs.cpSync(seed.storageDirectory, storageDirectory, {recursive: true});
      const copyProcess = startCommand('copy-database', seed.databaseName);
      await waitForSuccess(copyProcess).catch(throwWithLog);
      apiProcess = startCommand('serve', '--port', port);
      await waitForUrl(`${apiUrl}/health`, apiProcess).catch(throwWithLog);
    },

    async removeServer() {
      if (apiProcess) {
        await stopProcess(apiProcess);
      }
      await smtpSink.stop();
      fs.rmSync(directory, {recursive: true});
      await waitForSuccess(startCommand('drop-database'));
    },
  };
}
