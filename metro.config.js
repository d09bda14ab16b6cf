const path = require('node:path');
const {getDefaultConfig} = require('expo/metro-config');

// These hold no app code, and server/.venv alone has thousands of files.
const UNWATCHED_DIRECTORIES = [
  'build',
  'screenshots',
  'server',
  'test-results',
];

function createDirectoryPattern(name) {
  const escapedPath = path.join(__dirname, name).replace(/\W/g, '\\$&');
  return new RegExp(`^${escapedPath}($|[/\\\\])`);
}

const config = getDefaultConfig(__dirname);

// The browser preview loads SQLite and Skia as WebAssembly.
config.resolver.assetExts.push('wasm');
config.resolver.blockList = [
  config.resolver.blockList,
  UNWATCHED_DIRECTORIES.map(createDirectoryPattern),
].flat();

module.exports = config;
