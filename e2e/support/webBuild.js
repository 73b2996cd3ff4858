/** The dev entry, exported for the browser. */
import { execFileSync } from 'node:child_process';
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { ROOT_DIRECTORY } from '../../scripts/support/commands.cjs';
import { runProcess } from '../../scripts/support/processes.cjs';

const BUILD_DIRECTORY = path.join(ROOT_DIRECTORY, 'dev/dist');
const SOURCE_HASH_PATH = path.join(BUILD_DIRECTORY, 'source-hash.txt');
const SOURCE_PATHSPECS = ['mobile', 'dev', 'package-lock.json', ':!*.test.*', ':!*.py'];

function computeSourceHash() {
  const gitArguments = ['ls-files', '-z', '--cached', '--others', '--exclude-standard'];
  const fileNames = execFileSync('git', [...gitArguments, ...SOURCE_PATHSPECS], {
    cwd: ROOT_DIRECTORY,
    encoding: 'utf8',
  });
  const hash = createHash('sha256');
  for (const fileName of fileNames.split('\0').filter(Boolean).sort()) {
    const filePath = path.join(ROOT_DIRECTORY, fileName);
    if (existsSync(filePath)) hash.update(fileName).update(readFileSync(filePath));
  }
  return hash.digest('hex');
}

/** Exports the app, unless its source is unchanged or E2E_REUSE_BUILD is set. */
export async function updateWebBuild() {
  const sourceHash = computeSourceHash();
  const builtHash = existsSync(SOURCE_HASH_PATH) && readFileSync(SOURCE_HASH_PATH, 'utf8');
  if (builtHash === sourceHash || (builtHash && process.env.E2E_REUSE_BUILD)) return;

  console.log('Exporting the dev entry for the browser.');
  await runProcess(['npx', 'expo', 'export', '--platform', 'web', '--no-minify'], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
  });
  writeFileSync(SOURCE_HASH_PATH, sourceHash);
}

/** Answers the page's own requests from disk, so that it also loads offline, as an app does. */
export async function serveWebBuild(context, baseUrl) {
  await context.route(`${baseUrl}/**`, (route) => {
    const { pathname } = new URL(route.request().url());
    const fileName = route.request().isNavigationRequest() ? 'index.html' : pathname;
    const filePath = path.join(BUILD_DIRECTORY, decodeURIComponent(fileName));
    return route.fulfill(existsSync(filePath) ? { path: filePath } : { status: 404 });
  });
}
