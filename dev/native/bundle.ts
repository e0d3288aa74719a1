import path from 'node:path';
import { buildBundle, PLATFORMS } from '../../mobile/scripts/buildBundle.mjs';

for (const platform of PLATFORMS) {
  buildBundle({
    platform,
    metroConfigPath: path.join(import.meta.dirname, 'metro.config.mjs'),
    outputDirectory: path.join(import.meta.dirname, 'build'),
  });
}
