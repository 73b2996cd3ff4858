/**
 * Writes the files that are generated from the server's source.
 * With `--check`, writes nothing and exits with 1 if one of them is out of date.
 */
import { execFileSync } from 'node:child_process';
import { readFileSync, writeFileSync } from 'node:fs';
import openapiTypescript, { astToString } from 'openapi-typescript';

function exportFromServer(exportName) {
  return execFileSync('.venv/bin/python', ['-m', 'scripts.export_contract', exportName], {
    cwd: 'server',
    encoding: 'utf8',
  });
}

const openapi = exportFromServer('openapi');
const contentByPath = {
  'server/openapi.json': openapi,
  'mobile/src/services/api/schema.d.ts': astToString(await openapiTypescript(openapi)),
  'mobile/src/config/bundledReference.json': exportFromServer('reference'),
};

for (const [path, content] of Object.entries(contentByPath)) {
  if (!process.argv.includes('--check')) {
    writeFileSync(path, content);
  } else if (readFileSync(path, 'utf8') !== content) {
    console.error(`${path} is out of date. Run "npm run generate:api".`);
    process.exitCode = 1;
  }
}
