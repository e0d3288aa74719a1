import { existsSync } from 'node:fs';
import { describe, expect, it } from 'vitest';
import { androidModules, phoneModule } from './support/androidProject';
import { listMatches, readSources, readText, resolvePath } from './support/projectFiles';

function getServicePermission(serviceType: string) {
  return `android.permission.FOREGROUND_SERVICE_${serviceType.replace(/[A-Z]/g, '_$&').toUpperCase()}`;
}

describe.each(androidModules)('$name', (module) => {
  it.each(module.classNames)('declares manifest class %s', (className) => {
    const [, packageName, simpleName] = className.match(/(.+)\.(\w+)/);

    const source = readText(`${module.name}/src/main/java/${className.replaceAll('.', '/')}.kt`);

    expect(source).toMatch(
      new RegExp(`^package ${packageName}\\n.*\\bclass ${simpleName}\\b`, 's'),
    );
  });

  it('requests the permission of each foreground service type', () => {
    const serviceTypes = module.services.flatMap(
      (service) => service.foregroundServiceType?.split('|') ?? [],
    );

    expect(module.permissions).toEqual(
      expect.arrayContaining(serviceTypes.map(getServicePermission)),
    );
  });

  it('lists each Activity, Service and Receiver class in its manifest', () => {
    const componentNames = listMatches(
      module.kotlinSource,
      /^class (\w+(?:Activity|Service|Receiver))\b/gm,
    );

    expect(module.classNames.map((className) => className.split('.').at(-1))).toEqual(
      expect.arrayContaining(componentNames),
    );
  });

  it('defines each resource that it references', () => {
    const xmlReferences = listMatches(module.xmlSource, /[">]@(\w+\/(?!abc_)\w+)/g);
    const kotlinReferences = listMatches(module.kotlinSource, /(?<![\w.])R\.(\w+\.\w+)/g);
    const references = [
      ...xmlReferences,
      ...kotlinReferences.map((name) => name.replace('.', '/')),
    ];

    expect(references.filter((name) => !module.resources.includes(name))).toEqual([]);
  });

  it('disables backups', () => {
    expect(module.application.allowBackup).toBe('false');
  });
});

it.each(listMatches(readSources('android', '.gradle'), /((?:\.\.\/)+node_modules\/[^"'%]+)/g))(
  'resolves the Gradle path %s',
  (gradlePath) => {
    expect(existsSync(resolvePath(`android/${gradlePath}`))).toBe(true);
  },
);

describe('the phone app', () => {
  const { application, activities, services, permissions } = phoneModule;

  it.each([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'BLUETOOTH_CONNECT',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'RECORD_AUDIO',
    'REQUEST_IGNORE_BATTERY_OPTIMIZATIONS',
    'USE_FULL_SCREEN_INTENT',
    'WAKE_LOCK',
  ])('requests %s', (permission) => {
    expect(permissions).toContain(`android.permission.${permission}`);
  });

  it('shows only the non-exported CallActivity, in its own task, over the lock screen', () => {
    expect(activities.filter((activity) => activity.showWhenLocked)).toMatchObject([
      {
        name: '.call.CallActivity',
        exported: 'false',
        turnScreenOn: 'true',
        taskAffinity: '${applicationId}.call',
      },
    ]);
  });

  it('gives the push service a type that may start at boot', () => {
    expect(services.find(({ name }) => name === '.push.PushService')).toMatchObject({
      foregroundServiceType: 'specialUse',
      property: { name: 'android.app.PROPERTY_SPECIAL_USE_FGS_SUBTYPE' },
    });
  });

  it('forbids cleartext traffic in release builds', () => {
    expect(application.usesCleartextTraffic).toBe('false');
    expect(application.networkSecurityConfig).toBeUndefined();
  });

  it("removes the backend of ML Kit's metrics upload", () => {
    expect(application.service).toContainEqual({
      name: 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery',
      node: 'remove',
    });
  });
});
