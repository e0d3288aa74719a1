import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import express, { type Router } from 'express';
import {
  build,
  createServer,
  preview,
  type InlineConfig,
  type PreviewServer as VitePreviewServer,
  type ViteDevServer,
} from 'vite';
import { createPasskeyRouter } from './passkeyRouter';

const configFile = fileURLToPath(new URL('../preview/vite.config.ts', import.meta.url));

interface PreviewServer {
  url: string;
  stop(): Promise<void>;
}

interface PreviewOptions {
  backendUrl: string;
  port?: number;
  /** Further routes below `/dev-api`. */
  routers?: Router[];
}

/** The page, the dev API and the proxied backend share one origin, so the backend needs no CORS. */
function createViteConfig({ backendUrl, port = 0, routers = [] }: PreviewOptions): InlineConfig {
  const devApi = express().use(express.json(), createPasskeyRouter(), ...routers);
  function mountDevApi(server: ViteDevServer | VitePreviewServer): void {
    server.middlewares.use('/dev-api', devApi);
  }
  const serverOptions = {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: { '^/(api/v1|socket\\.io|push)/': { target: backendUrl, ws: true } },
  };
  return {
    configFile,
    configLoader: 'runner',
    server: serverOptions,
    preview: serverOptions,
    plugins: [
      { name: 'dev-api', configureServer: mountDevApi, configurePreviewServer: mountDevApi },
    ],
  };
}

function wrapServer(server: ViteDevServer | VitePreviewServer): PreviewServer {
  const { port } = server.httpServer?.address() as AddressInfo;
  return { url: `http://localhost:${port}`, stop: () => server.close() };
}

/** Serves the sources, and reloads the page when they change. */
export async function startLivePreview(options: PreviewOptions): Promise<PreviewServer> {
  const server = await createServer({ ...createViteConfig(options), logLevel: 'error' });
  return wrapServer(await server.listen());
}

/** Builds into `outputDirectory` and serves the result, which loads faster than the sources. */
export async function startBuiltPreview(
  options: PreviewOptions,
  outputDirectory: string,
): Promise<PreviewServer> {
  const config: InlineConfig = {
    ...createViteConfig(options),
    logLevel: 'silent',
    build: { outDir: outputDirectory },
  };
  await build(config);
  return wrapServer(await preview(config));
}
