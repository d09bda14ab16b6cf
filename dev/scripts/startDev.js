const {parseArgs} = require('node:util');

const {startExpo, startPython} = require('./commands');
const {
  LOOPBACK_HOST,
  createExitError,
  runScript,
  stopProcess,
  waitForExit,
  waitForSuccess,
  waitForUrl,
} = require('./processes');
const {startSmtpSink} = require('./smtpSink');

const STOP_SIGNALS = ['SIGINT', 'SIGTERM', 'SIGHUP'];

const children = [];

function trackProcess(child) {
  children.push(child);
  return child;
}

async function readPortSetting(name, defaultPort) {
  const {default: getPort} = await import('get-port');
  const port = Number(process.env[name] ?? defaultPort);
  if ((await getPort({port, host: LOOPBACK_HOST})) !== port) {
    throw new Error(
      `Port ${port} is not available. Set ${name} to a free port.`,
    );
  }
  return String(port);
}

function printEmail({to, subject, links}) {
  console.log([`E-mail to ${to}: ${subject}`, ...links].join('\n  '));
}

/** Never resolves: rejects when a service fails to start or exits. */
async function runServices({host, live, reset}) {
  const apiPort = await readPortSetting('API_PORT', 8000);
  const metroPort = await readPortSetting('METRO_PORT', 8081);
  const apiUrl = `http://${host}:${apiPort}`;
  const metroUrl = `http://${LOOPBACK_HOST}:${metroPort}`;
  const smtpSink = await startSmtpSink(printEmail);
  const env = {PUBLIC_URL: apiUrl, SMTP_URL: smtpSink.url};
  const metroHostArg = host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const liveArgs = live ? ['--live'] : [];
  const resetArgs = reset ? ['--reset'] : [];

  function startServerCommand(...args) {
    return trackProcess(startPython(['-m', 'dev', ...args], {env}));
  }

  const metro = trackProcess(
    startExpo(['start', metroHostArg, '--port', metroPort], {
      EXPO_PUBLIC_API_URL: apiUrl,
    }),
  );
  await waitForSuccess(startServerCommand('prepare', ...resetArgs));
  const api = startServerCommand(
    'serve',
    '--host',
    host,
    '--port',
    apiPort,
    ...liveArgs,
  );
  const worker = startServerCommand('run-worker', ...liveArgs);
  await waitForUrl(`${apiUrl}/health`, api);
  await waitForUrl(`${metroUrl}/status`, metro);

  console.log(`
Certame is running. Press Ctrl-C to stop.
  Browser preview and Metro  ${metroUrl}
  API                        ${apiUrl}
  Notices                    ${live ? 'live portals' : 'fixtures'}
  E-mails                    printed here
`);
  throw createExitError(
    await Promise.race([api, worker, metro].map(waitForExit)),
  );
}

runScript(async () => {
  const {values: flags} = parseArgs({
    options: {
      host: {type: 'string', default: LOOPBACK_HOST},
      live: {type: 'boolean'},
      reset: {type: 'boolean'},
    },
  });
  // The listeners stay, because npm forwards Ctrl-C as a second signal.
  const stopRequest = new Promise(resolve =>
    STOP_SIGNALS.forEach(signal => process.on(signal, resolve)),
  );
  try {
    await Promise.race([runServices(flags), stopRequest]);
  } finally {
    await Promise.all(children.map(stopProcess));
  }
  process.exit(0);
});
