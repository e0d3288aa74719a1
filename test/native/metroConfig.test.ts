import { createServer } from 'node:http';
import { createConnectMiddleware } from 'metro';
import { expect, it, onTestFinished } from 'vitest';
import { createMetroConfig } from '../../mobile/createMetroConfig.js';
import { listenOnLoopback } from '../support/listenOnLoopback';
import { REPOSITORY_ROOT } from './support/projectFiles';

const IMAGE_PATH = 'node_modules/@react-navigation/elements/lib/module/assets/back-icon-mask.png';

async function startMetro(projectDirectory: string) {
  const config = createMetroConfig(`${REPOSITORY_ROOT}/${projectDirectory}`);
  const metro = await createConnectMiddleware(
    { ...config, maxWorkers: 1, reporter: { update: () => undefined } },
    { watch: false, waitForBundler: true },
  );
  const server = createServer((request, response) =>
    metro.middleware(request, response, () => response.writeHead(404).end()),
  );
  onTestFinished(async () => {
    server.close();
    await metro.end();
  });
  return listenOnLoopback(server);
}

it.each([
  ['mobile', '..'],
  ['dev/native', '../..'],
])('serves a hoisted image to the %s project', async (projectDirectory, relativeRoot) => {
  const metroUrl = await startMetro(projectDirectory);

  const response = await fetch(`${metroUrl}/assets/${relativeRoot}/${IMAGE_PATH}?platform=android`);

  expect(response.headers.get('content-type')).toBe('image/png');
});
