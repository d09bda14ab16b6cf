const {spawn} = require('node:child_process');
const {once} = require('node:events');
const path = require('node:path');
const {setTimeout: sleep} = require('node:timers/promises');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const LOOPBACK_HOST = '127.0.0.1';
const POLL_INTERVAL_MS = 200;
const SHUTDOWN_TIMEOUT_MS = 5000;

function startProcess(command, args, {env, ...options} = {}) {
  return spawn(command, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'inherit', 'inherit'],
    env: {...process.env, ...env},
    ...options,
  });
}

function isRunning(child) {
  return child.exitCode === null && child.signalCode === null;
}

async function waitForExit(child) {
  if (isRunning(child)) {
    await once(child, 'exit');
  }
  return child;
}

function createExitError(child) {
  const status = child.exitCode ?? child.signalCode;
  return new Error(`"${child.spawnargs.join(' ')}" exited with ${status}.`);
}

async function waitForSuccess(child) {
  await waitForExit(child);
  if (child.exitCode !== 0) {
    throw createExitError(child);
  }
}

/** Resolves when `url` answers. Rejects if `child`, which serves it, exits. */
async function waitForUrl(url, child) {
  while (isRunning(child)) {
    try {
      await fetch(url);
      return;
    } catch {
      await sleep(POLL_INTERVAL_MS);
    }
  }
  throw createExitError(child);
}

async function stopProcess(child) {
  child.kill();
  const timer = setTimeout(() => child.kill('SIGKILL'), SHUTDOWN_TIMEOUT_MS);
  await waitForExit(child);
  clearTimeout(timer);
}

/** Runs a script's main function, and reports a failure without a stack trace. */
function runScript(main) {
  main().catch(error => {
    console.error(error.message);
    process.exit(1);
  });
}

module.exports = {
  LOOPBACK_HOST,
  ROOT_DIRECTORY,
  createExitError,
  runScript,
  startProcess,
  stopProcess,
  waitForExit,
  waitForSuccess,
  waitForUrl,
};
