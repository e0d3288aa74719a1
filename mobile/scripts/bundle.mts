import path from 'node:path';
import { buildBundle, MOBILE_DIRECTORY, PLATFORMS } from './buildBundle.mjs';
import { listForbiddenSources } from './releaseSources.mjs';

for (const platform of PLATFORMS) {
  const sourcePaths = buildBundle({
    platform,
    metroConfigPath: path.join(MOBILE_DIRECTORY, 'metro.config.js'),
    outputDirectory: path.join(MOBILE_DIRECTORY, 'build'),
  });
  const forbiddenSources = listForbiddenSources(sourcePaths);
  if (forbiddenSources.length > 0) {
    throw new Error(`The ${platform} release bundle contains ${forbiddenSources.join(', ')}`);
  }
}
