const which = require('which');

const CANDIDATES = [
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

function findChromium() {
  const {CHROMIUM_PATH} = process.env;
  const executablePath = (CHROMIUM_PATH ? [CHROMIUM_PATH] : CANDIDATES)
    .map(command => which.sync(command, {nothrow: true}))
    .find(Boolean);
  if (!executablePath) {
    throw new Error(
      'Chromium was not found. Add it to PATH or set CHROMIUM_PATH.',
    );
  }
  return executablePath;
}

module.exports = {findChromium};
