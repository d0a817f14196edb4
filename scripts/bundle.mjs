// Builds both release bundles into build/, checks that they hold nothing from dev/, and compiles them.
import { execFileSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';

const HERMESC_DIRECTORIES = { darwin: 'osx-bin', linux: 'linux64-bin', win32: 'win64-bin' };
const MAX_BYTECODE_BYTES = 6_000_000;

const hermesc = path.join(
  'node_modules/hermes-compiler/hermesc',
  HERMESC_DIRECTORIES[process.platform],
  'hermesc',
);
const developmentDirectory = path.resolve('dev') + path.sep;

for (const platform of ['ios', 'android']) {
  const outputDirectory = path.join('build', platform);
  const bundlePath = path.join(outputDirectory, 'index.bundle');
  fs.mkdirSync(outputDirectory, { recursive: true });

  const options = {
    platform,
    dev: false,
    minify: false,
    'entry-file': 'index.js',
    'bundle-output': bundlePath,
    'sourcemap-output': `${bundlePath}.map`,
    'assets-dest': outputDirectory,
  };
  const flags = Object.entries(options).map(([name, value]) => `--${name}=${value}`);
  execFileSync('npx', ['react-native', 'bundle', ...flags], { stdio: 'inherit' });

  const { sources } = JSON.parse(fs.readFileSync(`${bundlePath}.map`, 'utf8'));
  const developmentSources = sources.filter(source => path.resolve(source).startsWith(developmentDirectory));
  if (developmentSources.length > 0) {
    throw new Error(`${platform} bundle contains development modules: ${developmentSources.join(', ')}`);
  }

  // These are the flags of React Native's release builds.
  const bytecodePath = `${bundlePath}.hbc`;
  execFileSync(hermesc, ['-emit-binary', '-O', '-w', '-output-source-map', '-out', bytecodePath, bundlePath]);
  const { size } = fs.statSync(bytecodePath);
  console.log(`${platform}: ${(size / 1e6).toFixed(2)} MB of Hermes bytecode`);
  if (size > MAX_BYTECODE_BYTES) {
    throw new Error(`${platform} bytecode has ${size} bytes; the limit is ${MAX_BYTECODE_BYTES}`);
  }
}
