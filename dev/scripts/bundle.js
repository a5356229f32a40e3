/** Builds the iOS and Android release bundles into build/, and checks their modules and sizes. */
const { execFileSync } = require('node:child_process');
const fs = require('node:fs');
const path = require('node:path');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const DEV_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev');
const BYTES_PER_MEGABYTE = 1_000_000;
const MAX_BYTECODE_BYTES = 7 * BYTES_PER_MEGABYTE;

const HOST = `${process.platform}-${process.arch}`;
const HERMESC_PATHS_BY_HOST = {
  'darwin-arm64': 'hermes-compiler/hermesc/osx-bin/hermesc',
  'darwin-x64': 'hermes-compiler/hermesc/osx-bin/hermesc',
  'linux-x64': 'hermes-compiler/hermesc/linux64-bin/hermesc',
  'win32-x64': 'hermes-compiler/hermesc/win64-bin/hermesc.exe',
};

function runCommand(executablePath, args) {
  execFileSync(executablePath, args, {
    cwd: ROOT_DIRECTORY,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

function formatMegabytes(byteCount) {
  return `${(byteCount / BYTES_PER_MEGABYTE).toFixed(2)} MB`;
}

/** Gradle and Xcode also pass unminified JavaScript to Hermes. */
function writeJavaScriptBundle(platform, bundlePath, sourceMapPath) {
  runCommand(process.execPath, [
    require.resolve('react-native/cli.js'),
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundlePath}`,
    `--sourcemap-output=${sourceMapPath}`,
    `--assets-dest=${path.dirname(bundlePath)}`,
  ]);
}

function assertNoDevModules(sourceMapPath) {
  const { sources } = JSON.parse(fs.readFileSync(sourceMapPath, 'utf8'));
  const devModulePaths = sources
    .map(source => path.resolve(ROOT_DIRECTORY, source))
    .filter(modulePath => modulePath.startsWith(DEV_DIRECTORY + path.sep));
  if (devModulePaths.length > 0) {
    throw new Error(
      `The bundle contains modules from dev/:\n${devModulePaths.join('\n')}`,
    );
  }
}

function compileBytecode(bundlePath, bytecodePath) {
  runCommand(require.resolve(HERMESC_PATHS_BY_HOST[HOST]), [
    '-O',
    '-w',
    '-emit-binary',
    // Moves the debug information out of the bytecode, as the native release builds do.
    '-output-source-map',
    `-out=${bytecodePath}`,
    bundlePath,
  ]);
}

function buildPlatform(platform) {
  const outputDirectory = path.join(ROOT_DIRECTORY, 'build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  const sourceMapPath = `${bundlePath}.map`;
  const bytecodePath = path.join(outputDirectory, 'index.hbc');
  fs.rmSync(outputDirectory, { recursive: true, force: true });
  fs.mkdirSync(outputDirectory, { recursive: true });

  writeJavaScriptBundle(platform, bundlePath, sourceMapPath);
  assertNoDevModules(sourceMapPath);
  if (!(HOST in HERMESC_PATHS_BY_HOST)) {
    console.warn(
      `${platform}: JavaScript only, because hermes-compiler has no binary for ${HOST}`,
    );
    return;
  }

  compileBytecode(bundlePath, bytecodePath);
  const byteCount = fs.statSync(bytecodePath).size;
  const summary = `${formatMegabytes(byteCount)} of Hermes bytecode (limit ${formatMegabytes(MAX_BYTECODE_BYTES)})`;
  if (byteCount > MAX_BYTECODE_BYTES) {
    throw new Error(`The bundle is too large: ${summary}`);
  }
  console.log(`${platform}: ${summary}`);
}

for (const platform of ['ios', 'android']) {
  try {
    buildPlatform(platform);
  } catch (error) {
    console.error(`${platform}: ${error.message}`);
    process.exitCode = 1;
  }
}
