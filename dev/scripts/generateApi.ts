/**
 * Writes server/openapi.json and the app's API types from the server's routes.
 * With `--check` it writes nothing, and fails if either file is stale.
 */
import { execFileSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname } from 'node:path';

import openapiTS, { astToString, COMMENT_HEADER } from 'openapi-typescript';

const DOCUMENT_PATH = 'server/openapi.json';
const TYPES_PATH = 'src/services/api/generated/schema.ts';

async function generateFiles(): Promise<Map<string, string>> {
  const document = execFileSync('poetry', ['run', 'python', '-m', 'dev.print_openapi'], {
    cwd: 'server',
    encoding: 'utf8',
  });
  const types = await openapiTS(document, { defaultNonNullable: false });
  return new Map([
    [DOCUMENT_PATH, document],
    [TYPES_PATH, COMMENT_HEADER + astToString(types)],
  ]);
}

async function main(): Promise<void> {
  const isCheck = process.argv.includes('--check');
  for (const [path, content] of await generateFiles()) {
    if (!isCheck) {
      mkdirSync(dirname(path), { recursive: true });
      writeFileSync(path, content);
    } else if (!existsSync(path) || readFileSync(path, 'utf8') !== content) {
      console.error(`${path} is stale. Run "npm run generate:api".`);
      process.exitCode = 1;
    }
  }
}

main().catch((error: unknown) => {
  console.error(error);
  process.exitCode = 1;
});
