const assert = require('node:assert/strict');
const {execFileSync} = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const {ROOT_DIRECTORY, runScript} = require('./processes');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build/native');
const HERMESC_PATH = path.join(
  path.dirname(require.resolve('hermes-compiler/package.json')),
  'hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);
const DEV_ONLY_PATTERN =
  /^(dev|e2e|__tests__|node_modules\/(canvaskit-wasm|pdfjs-dist|react-dom|react-native-web|sql\.js))\//;
const AUTOLINKING_PLATFORMS = {android: 'android', ios: 'apple'};

function runCommand(command, args) {
  return execFileSync(command, args, {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
    env: {EXPO_PUBLIC_API_URL: 'https://api.example.com', ...process.env},
    maxBuffer: Infinity,
    stdio: 'pipe',
  });
}

function runTool(name, subcommand, options = {}) {
  const args = Object.entries(options).flatMap(([option, value]) =>
    value === true ? [`--${option}`] : [`--${option}`, value],
  );
  return runCommand(path.join(ROOT_DIRECTORY, 'node_modules/.bin', name), [
    subcommand,
    ...args,
  ]);
}

function formatFileSize(filePath) {
  return `${(fs.statSync(filePath).size / 1e6).toFixed(2)} MB`;
}

/** Builds the bundle with the commands that Gradle and Xcode run for a release. */
function checkBundle(platform) {
  const directory = path.join(OUTPUT_DIRECTORY, platform);
  const bundlePath = path.join(directory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = `${bundlePath}.hbc`;
  fs.mkdirSync(directory, {recursive: true});
  runTool('react-native', 'bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': sourceMapPath,
    'assets-dest': directory,
  });

  const modulePaths = JSON.parse(fs.readFileSync(sourceMapPath)).sources.map(
    source => source.replace(ROOT_DIRECTORY, '').replace(/^\//, ''),
  );
  assert(
    modulePaths.includes('App.js'),
    `${sourceMapPath} does not list App.js.`,
  );
  const devPaths = modulePaths.filter(modulePath =>
    DEV_ONLY_PATTERN.test(modulePath),
  );
  assert(
    devPaths.length === 0,
    `The ${platform} release bundle contains ${devPaths.join(', ')}.`,
  );

  runCommand(HERMESC_PATH, [
    '-O',
    '-w',
    '-emit-binary',
    '-output-source-map',
    '-out',
    bytecodePath,
    bundlePath,
  ]);
  console.log(
    `${platform}: ${modulePaths.length} modules, none from dev/; ` +
      `${formatFileSize(bundlePath)} of JavaScript; ${formatFileSize(bytecodePath)} of Hermes bytecode`,
  );
}

function checkAutolinking(platform) {
  const {dependencies} = JSON.parse(
    runTool('expo-modules-autolinking', 'react-native-config', {
      platform,
      json: true,
    }),
  );
  const {modules} = JSON.parse(
    runTool('expo-modules-autolinking', 'resolve', {
      platform: AUTOLINKING_PLATFORMS[platform],
      json: true,
    }),
  );
  assert(
    modules.some(({packageName}) => packageName === 'store-billing'),
    `modules/store-billing is not linked on ${platform}.`,
  );
  console.log(
    `${platform}: autolinking found ${Object.keys(dependencies).length} libraries and ${modules.length} Expo modules`,
  );
}

function checkCodegen() {
  const outputPath = path.join(OUTPUT_DIRECTORY, 'codegen');
  runTool('react-native', 'codegen', {platform: 'all', outputPath});
  const providersFile = fs
    .readdirSync(outputPath, {recursive: true})
    .find(name => name.endsWith('RCTModuleProviders.mm'));
  const providers = fs.readFileSync(
    path.join(outputPath, providersFile),
    'utf8',
  );
  // This class is not a module provider, and listing it crashes the iOS app at launch.
  assert(
    !providers.includes('RNDatePickerManager'),
    'The react-native-date-picker patch is not applied. Run "npx patch-package".',
  );
  console.log('Codegen passed.');
}

runScript(async () => {
  fs.rmSync(OUTPUT_DIRECTORY, {recursive: true, force: true});
  checkCodegen();
  for (const platform of Object.keys(AUTOLINKING_PLATFORMS)) {
    checkAutolinking(platform);
    checkBundle(platform);
  }
});
