import { describe, expect, it } from 'vitest';
import { listFiles, listMatches, readText, runReactNativeCli } from './support/projectFiles';

const { dependencies } = JSON.parse(runReactNativeCli('config'));

function listLinkedPlatforms(packageName: string) {
  return ['android', 'ios'].filter((platform) => dependencies[packageName]?.platforms[platform]);
}

describe.each([
  ['android', 'ios'],
  ['ios', 'android'],
])('%s', (platform, otherPlatform) => {
  const source = listFiles('src')
    .filter(
      (filePath) => !filePath.includes('__tests__') && !filePath.includes(`/${otherPlatform}/`),
    )
    .map(readText)
    .join('\n');
  const importedPackages = listMatches(source, /from '(@[\w-]+\/[\w-]+|\w[\w-]+)/g);
  const nativePackages = importedPackages.filter(
    (name) => name.includes('react-native') && name !== 'react-native',
  );

  it.each(nativePackages)('links %s, which its code imports', (packageName) => {
    expect(listLinkedPlatforms(packageName)).toContain(platform);
  });
});

it.each([
  ['react-native-callkeep', 'ios'],
  ['react-native-voip-push-notification', 'ios'],
  ['react-native-watch-connectivity', 'ios'],
  ['react-native-incall-manager', 'android'],
  ['react-native-vision-camera-barcode-scanner', 'android'],
])('links %s only on %s', (packageName, expectedPlatform) => {
  expect(listLinkedPlatforms(packageName)).toEqual([expectedPlatform]);
});
