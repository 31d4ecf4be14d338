import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { findFreePort } from '../../dev/server/freePort';
import { startServer } from '../../dev/server/startServer';

/** Starts the API on a new database and serves a build of the preview. Returns the teardown. */
export default async function startTestEnvironment() {
  const { build, preview } = await import('vite');
  const [apiPort, previewPort] = await Promise.all([findFreePort(), findFreePort()]);
  const outDir = await mkdtemp(join(tmpdir(), 'ninepocket-preview-'));
  const viteOptions = {
    configFile: 'dev/preview/vite.config.mts',
    logLevel: 'error' as const,
    build: { outDir },
    preview: { host: '127.0.0.1', port: previewPort },
  };
  process.env.E2E_API_URL = process.env.VITE_API_BASE_URL = `http://127.0.0.1:${apiPort}`;
  process.env.E2E_PREVIEW_URL = `http://127.0.0.1:${previewPort}`;

  await build(viteOptions);
  const server = await startServer({
    port: apiPort,
    environment: { CATALOGUE_FEED: process.env.E2E_CATALOGUE_FEED ?? '' },
  });
  const previewServer = await preview(viteOptions);

  return async () => {
    await Promise.all([previewServer.close(), server.stop()]);
    await rm(outDir, { recursive: true });
  };
}
