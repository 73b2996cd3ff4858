/** Exports the production Hermes bundles, prints their sizes, and fails if one holds dev/ code. */
import { readFileSync, rmSync, statSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from './support/commands.cjs';
import { runProcess } from './support/processes.cjs';

const MOBILE_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile');
const OUTPUT_DIRECTORY = path.join(MOBILE_DIRECTORY, 'dist');
const PLATFORMS = ['ios', 'android'];
// Source map paths are relative to the workspace root.
const DEV_SOURCE_PATTERN = /^\/?(\.\.\/)*(dev|node_modules\/@landfall\/dev)\//;
const APP_SOURCE_PATTERN = /^\/?mobile\/src\//;

function readJson(filePath) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function checkBundle(platform, bundlePath) {
  const { sources } = readJson(`${bundlePath}.map`);
  if (!sources.some((source) => APP_SOURCE_PATTERN.test(source))) {
    throw new Error(`No source in the ${platform} source map matches ${APP_SOURCE_PATTERN}.`);
  }
  const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
  if (devSources.length > 0) {
    throw new Error(`The ${platform} bundle contains dev/ code: ${devSources.join(', ')}`);
  }
  const sizeMb = (statSync(bundlePath).size / 1e6).toFixed(2);
  console.log(`${platform}: ${sizeMb} MB, ${sources.length} modules, none from dev/`);
}

rmSync(OUTPUT_DIRECTORY, { recursive: true, force: true });
const platformOptions = PLATFORMS.flatMap((platform) => ['--platform', platform]);
await runProcess(['npx', 'expo', 'export', '--source-maps', ...platformOptions], {
  cwd: MOBILE_DIRECTORY,
  env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
});
const { fileMetadata } = readJson(path.join(OUTPUT_DIRECTORY, 'metadata.json'));
for (const platform of PLATFORMS) {
  checkBundle(platform, path.join(OUTPUT_DIRECTORY, fileMetadata[platform].bundle));
}
