// Usage: node check-bundle.js PLATFORM SOURCE_MAP AUTOLINKING_JSON
const assert = require('node:assert/strict');
const { existsSync, readdirSync, readFileSync } = require('node:fs');
const path = require('node:path');

const TOOLING_PATTERN = /^(dev|test|e2e|server)\/|\.test\.tsx?$|node_modules\/(react-native-web|react-dom)\//;

const [platform, sourceMapPath, autolinkingPath] = process.argv.slice(2);
const readJson = filePath => JSON.parse(readFileSync(filePath, 'utf8'));
const sources = readJson(sourceMapPath).sources.map(source => path.relative(process.cwd(), source));
const autolinking = readJson(autolinkingPath);

function hasNativeCode(packageName) {
  const directory = path.join('node_modules', packageName);
  if (packageName === 'react-native' || !existsSync(directory)) return false;
  return readdirSync(directory).some(name => name.endsWith('.podspec'));
}

assert(sources.includes('src/device/native/index.ts'), `The ${platform} bundle lacks the native adapters`);
assert.deepEqual(
  sources.filter(source => TOOLING_PATTERN.test(source)),
  [],
  `The ${platform} bundle contains development tooling`,
);

assert(autolinking.project[platform], `Autolinking found no ${platform} project`);
const bundledPackages = new Set(
  sources.flatMap(source => source.match(/^node_modules\/((?:@[^/]+\/)?[^/]+)/)?.[1] ?? []),
);
const unlinkedPackages = [...bundledPackages].filter(
  name => hasNativeCode(name) && !autolinking.dependencies[name]?.platforms[platform],
);
assert.deepEqual(
  unlinkedPackages,
  [],
  `The ${platform} bundle imports native packages that are not autolinked`,
);
