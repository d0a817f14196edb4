// Runs autolinking and codegen for both platforms into build/native/. Fails if a native dependency
// is not linked, if a codegen spec has no output, or if a font is not registered in the iOS project.
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';

const outputDirectory = 'build/native';
const codegenDirectories = {
  android: `${outputDirectory}/android/app/build/generated/source/codegen/jni`,
  ios: `${outputDirectory}/build/generated/ios/ReactCodegen`,
};
const fontRegistries = ['ios/Maydan/Info.plist', 'ios/Maydan.xcodeproj/project.pbxproj'];

function readJson(path) {
  return JSON.parse(readFileSync(path, 'utf8'));
}

function runReactNative(...args) {
  return execFileSync('npx', ['react-native', ...args], { encoding: 'utf8' });
}

function isNativeLibrary(name) {
  const fileNames = readdirSync(`node_modules/${name}`);
  return name !== 'react-native' && fileNames.some(fileName => /^android$|\.podspec$/.test(fileName));
}

function hasCodegenOutput(platform, { name, type }) {
  const moduleHeader = platform === 'ios' ? `${name}/${name}.h` : `${name}.h`;
  const header = type === 'components' ? `react/renderer/components/${name}/Props.h` : moduleHeader;
  return existsSync(`${codegenDirectories[platform]}/${header}`);
}

function findLibraryErrors(name, autolinking) {
  const { codegenConfig } = readJson(`node_modules/${name}/package.json`);
  return Object.keys(codegenDirectories).flatMap(platform => {
    const link = autolinking.dependencies[name]?.platforms[platform];
    if (!link) {
      return `${name} is not autolinked on ${platform}`;
    }
    if (link.packageInstance?.includes('reactNativeHost')) {
      return `${name}: packageInstance dereferences reactNativeHost; override it in react-native.config.js`;
    }
    if (codegenConfig && !hasCodegenOutput(platform, codegenConfig)) {
      return `${name}: codegen wrote no ${platform} header for ${codegenConfig.name}`;
    }
    return [];
  });
}

function findFontErrors(registryPath) {
  const registry = readFileSync(registryPath, 'utf8');
  return readdirSync('assets/fonts')
    .filter(fileName => fileName.endsWith('.ttf') && !registry.includes(fileName))
    .map(fileName => `${registryPath} does not list assets/fonts/${fileName}`);
}

rmSync(outputDirectory, { recursive: true, force: true });
mkdirSync(outputDirectory, { recursive: true });
writeFileSync(`${outputDirectory}/autolinking.json`, runReactNative('config'));
runReactNative('codegen', '--platform', 'all', '--source', 'app', '--outputPath', outputDirectory);

const autolinking = readJson(`${outputDirectory}/autolinking.json`);
const libraries = Object.keys(readJson('package.json').dependencies).filter(isNativeLibrary);
const errors = [
  ...libraries.flatMap(name => findLibraryErrors(name, autolinking)),
  ...fontRegistries.flatMap(findFontErrors),
];

if (errors.length > 0) {
  console.error(errors.join('\n'));
  process.exitCode = 1;
} else {
  console.log(`${libraries.length} native libraries are autolinked on Android and iOS.`);
}
