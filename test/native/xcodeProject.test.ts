import { existsSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { listFiles, readText, resolvePath } from './support/projectFiles';
import { phoneTarget, readPlist, xcodeTargets } from './support/xcodeProject';

const PATH_SETTINGS = ['CODE_SIGN_ENTITLEMENTS', 'SWIFT_OBJC_BRIDGING_HEADER'];

function listMissingFiles(filePaths: string[]) {
  return filePaths.filter((filePath) => !existsSync(resolvePath(filePath)));
}

it.each([...listFiles('ios', '.swift'), ...listFiles('ios', '.mm')])(
  'compiles %s in a target',
  (filePath) => {
    expect(xcodeTargets.flatMap((target) => target.sourceFiles)).toContain(filePath);
  },
);

it.each(xcodeTargets)(
  'target $name references only files that exist',
  ({ sourceFiles, resourceFiles, buildSettings }) => {
    const settingFiles = PATH_SETTINGS.flatMap((name) => buildSettings[name] ?? []).map(
      (filePath) => `ios/${filePath}`,
    );

    expect(listMissingFiles([...sourceFiles, ...resourceFiles, ...settingFiles])).toEqual([]);
  },
);

it.each(listFiles('ios', 'Contents.json'))('%s names only images that exist', (contentsPath) => {
  const { images = [] } = JSON.parse(readText(contentsPath));

  expect(
    listMissingFiles(images.map(({ filename }) => `${path.dirname(contentsPath)}/${filename}`)),
  ).toEqual([]);
});

describe('the phone app', () => {
  const { infoPlist, buildSettings, resourceFiles } = phoneTarget;

  // App Store validation requires PhotoLibrary because react-native-fs links that framework.
  it.each(['Camera', 'FaceID', 'LocalNetwork', 'LocationWhenInUse', 'Microphone', 'PhotoLibrary'])(
    'has a usage string for %s',
    (permission) => {
      expect(infoPlist[`NS${permission}UsageDescription`]).toMatch(/Foyer .+\.$/);
    },
  );

  it('declares the background modes of a VoIP call', () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'voip']);
  });

  it('names SceneDelegate in its scene manifest', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;

    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
  });

  it('registers the icon font', () => {
    const fontPaths = listFiles(
      '../node_modules/@react-native-vector-icons/material-design-icons/fonts',
      '.ttf',
    );

    expect(infoPlist.UIAppFonts).toEqual(fontPaths.map((fontPath) => path.basename(fontPath)));
  });

  it('has the push and passkey entitlements', () => {
    expect(readPlist(`ios/${buildSettings.CODE_SIGN_ENTITLEMENTS}`)).toEqual({
      'aps-environment': 'development',
      'com.apple.developer.associated-domains': ['webcredentials:$(FOYER_PASSKEY_DOMAIN)'],
    });
  });

  it.each(['DiskSpace', 'FileTimestamp', 'SystemBootTime', 'UserDefaults'])(
    'bundles a privacy manifest with a reason for %s',
    (category) => {
      const manifest = readPlist(resourceFiles.find((filePath) => filePath.endsWith('.xcprivacy')));

      expect(manifest.NSPrivacyAccessedAPITypes).toContainEqual({
        NSPrivacyAccessedAPIType: `NSPrivacyAccessedAPICategory${category}`,
        NSPrivacyAccessedAPITypeReasons: [expect.any(String)],
      });
    },
  );
});
