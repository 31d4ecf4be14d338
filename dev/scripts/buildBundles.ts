import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

const ROOT_DIRECTORY = process.cwd();
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'build', 'bundles');
const PLATFORMS = ['android', 'ios'];
const DEVELOPMENT_PATH =
  /^(dev|bench|e2e|__tests__|node_modules\/(sql\.js|react-dom|react-native-web))\//;
const HERMESC_PATHS: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const resolveModule = createRequire(path.join(ROOT_DIRECTORY, 'package.json')).resolve;
const runProgram = promisify(execFile);

async function createBundle(platform: string, bundlePath: string): Promise<void> {
  const cliPath = path.join(path.dirname(resolveModule('react-native/package.json')), 'cli.js');
  const options = {
    platform,
    dev: 'false',
    // Release builds do not minify, because Hermes compiles the bundle.
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'assets-dest': path.join(OUTPUT_DIRECTORY, platform),
    'sourcemap-output': `${bundlePath}.map`,
  };
  const optionArguments = Object.entries(options).flatMap(([name, value]) => [`--${name}`, value]);
  await runProgram(process.execPath, [cliPath, 'bundle', ...optionArguments], {
    // These bundles are only checked, so a reserved domain is a sufficient default.
    env: { API_BASE_URL: 'https://api.invalid', ...process.env },
  });
}

function assertNoDevelopmentModules(bundlePath: string): void {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8')) as {
    sources: string[];
  };
  const modulePaths = sources.map(source =>
    path.relative(ROOT_DIRECTORY, source).replaceAll(path.sep, '/'),
  );
  if (!modulePaths.includes('App.tsx')) {
    throw new Error(`The source map of ${bundlePath} does not list App.tsx`);
  }
  const developmentPaths = modulePaths.filter(modulePath => DEVELOPMENT_PATH.test(modulePath));
  if (developmentPaths.length > 0) {
    throw new Error(`${bundlePath} contains development modules:\n${developmentPaths.join('\n')}`);
  }
}

async function compileBytecode(bundlePath: string, bytecodePath: string): Promise<void> {
  const relativePath = HERMESC_PATHS[process.platform];
  if (!relativePath) {
    throw new Error(`hermesc has no binary for platform "${process.platform}"`);
  }
  const packageDirectory = path.dirname(resolveModule('hermes-compiler/package.json'));
  const hermescPath = path.join(packageDirectory, 'hermesc', relativePath);
  await runProgram(hermescPath, ['-O', '-w', '-emit-binary', '-out', bytecodePath, bundlePath]);
}

async function buildPlatform(platform: string): Promise<void> {
  const bundlePath = path.join(OUTPUT_DIRECTORY, `${platform}.js`);
  const bytecodePath = path.join(OUTPUT_DIRECTORY, `${platform}.hbc`);
  await createBundle(platform, bundlePath);
  assertNoDevelopmentModules(bundlePath);
  await compileBytecode(bundlePath, bytecodePath);
  console.log(
    `${platform}: ${(statSync(bytecodePath).size / 1e6).toFixed(1)} MB of Hermes bytecode`,
  );
}

mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
// Metro uses one core of a small machine, so the platforms build at the same time.
Promise.all(PLATFORMS.map(buildPlatform)).catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
