const path = require('node:path');
const { getDefaultConfig, mergeConfig } = require('@react-native/metro-config');

const REPOSITORY_ROOT = path.resolve(__dirname, '..');

/** `projectRoot` is the directory whose `index` module a debug build requests. */
function createMetroConfig(projectRoot) {
  const relativeRoot = path.relative(projectRoot, REPOSITORY_ROOT).replaceAll(path.sep, '/');
  // Metro itself would normalise the dot segments if their slashes were not encoded.
  const assetPrefix = `/assets/${encodeURIComponent(`${relativeRoot}/`)}`;
  return mergeConfig(getDefaultConfig(projectRoot), {
    watchFolders: [REPOSITORY_ROOT],
    server: {
      // A hoisted image's URL is /assets/../node_modules/…, which HTTP clients normalise.
      rewriteRequestUrl: (url) =>
        url.startsWith('/node_modules/') ? assetPrefix + url.slice(1) : url,
    },
  });
}

module.exports = { createMetroConfig };
