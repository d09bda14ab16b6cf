const {existsSync} = require('node:fs');
const path = require('node:path');

const {ROOT_DIRECTORY, startProcess} = require('./processes');

const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');

// With these, Expo CLI contacts no outside host and opens no window.
const EXPO_ENVIRONMENT = {
  BROWSER: 'none',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  EXPO_OFFLINE: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

function startPython(args, options) {
  if (!existsSync(PYTHON_PATH)) {
    throw new Error(
      "server/.venv is missing. Install the server's packages with:\n" +
        '  python3 -m venv server/.venv && ' +
        'server/.venv/bin/pip install -r server/requirements-dev.lock',
    );
  }
  return startProcess(PYTHON_PATH, args, {cwd: SERVER_DIRECTORY, ...options});
}

function startExpo(args, env) {
  // Without ipv4first, "localhost" can bind to ::1, which adb does not forward to.
  const nodeArgs = [
    '--dns-result-order=ipv4first',
    require.resolve('expo/bin/cli'),
  ];
  return startProcess(process.execPath, [...nodeArgs, ...args], {
    env: {...EXPO_ENVIRONMENT, ...env},
  });
}

module.exports = {startExpo, startPython};
