import { entranceTypeSchema } from '@foyer/contract/entrances';
import {
  watchCallSchema,
  watchCommandSchema,
  watchFavouriteSchema,
  watchQuerySchema,
  watchResponseSchema,
  watchStateSchema,
} from '@foyer/contract/watch';
import { describe, expect, it } from 'vitest';
import { darkTheme } from '../../mobile/src/theme/themes';
import { androidModules, phoneModule } from './support/androidProject';
import { listMatches, readSources, readText } from './support/projectFiles';
import { phoneTarget, watchTarget } from './support/xcodeProject';

const wearModule = androidModules.find(({ name }) => name === 'android/wear');
const swiftSource = readSources('ios/FoyerWatch', '.swift');

/** Returns a type's declaration, up to the next blank line. */
function getDeclarationBody(source: string, typeName: string) {
  return source.match(new RegExp(`(?:struct|enum|class) ${typeName}\\b(.+?)\\n\\n`, 's'))[1];
}

describe.each([
  {
    platform: 'watchOS',
    source: swiftSource,
    keyPattern: /let (\w+):/g,
    valuePattern: /case (\w+)$/gm,
  },
  {
    platform: 'Wear OS',
    source: wearModule.kotlinSource,
    keyPattern: /val (\w+):/g,
    valuePattern: /@SerialName\("(\w+)"\)/g,
  },
])('the $platform app', ({ source, keyPattern, valuePattern }) => {
  it.each([
    ['WatchFavourite', watchFavouriteSchema],
    ['WatchCall', watchCallSchema],
    ['WatchState', watchStateSchema],
    ['WatchQuery', watchQuerySchema],
    ['WatchCommand', watchCommandSchema],
    ['WatchResponse', watchResponseSchema],
  ])("declares %s with exactly the contract's keys", (typeName, schema) => {
    expect(listMatches(getDeclarationBody(source, typeName), keyPattern)).toEqual(
      Object.keys(schema.shape).sort(),
    );
  });

  it.each([
    ['QueryType', watchQuerySchema],
    ['CommandType', watchCommandSchema],
  ])("declares %s with exactly the contract's values", (typeName, schema) => {
    expect(listMatches(getDeclarationBody(source, typeName), valuePattern)).toEqual(
      schema.shape.type.options.toSorted(),
    );
  });

  it('has an icon for each entrance type', () => {
    expect(listMatches(source, /"(\w+)"(?:: return "| -> Icons\.)/g)).toEqual(
      entranceTypeSchema.options.toSorted(),
    );
  });

  it.each(['surface', 'onTone', 'neutral', 'primary', 'success', 'error'])(
    "uses darkTheme's %s colour",
    (name) => {
      const [rgb] = listMatches(source, new RegExp(`${name} = \\w+\\(0x\\w*(\\w{6})\\)`, 'g'));

      expect(`#${rgb}`).toBe(darkTheme.colors[name]);
    },
  );
});

describe('watchOS', () => {
  it('is built and embedded by the phone target', () => {
    const embedPhase = phoneTarget.buildPhases.find(
      ({ dstPath }) => dstPath === '$(CONTENTS_FOLDER_PATH)/Watch',
    );

    expect(phoneTarget.dependencyNames).toEqual(['FoyerWatch']);
    expect(embedPhase.files.map(({ props }) => props.fileRef.props.path)).toEqual([
      'FoyerWatch.app',
    ]);
  });

  it('names the phone app as its companion', () => {
    expect(watchTarget.infoPlist.WKCompanionAppBundleIdentifier).toBe(
      phoneTarget.buildSettings.PRODUCT_BUNDLE_IDENTIFIER,
    );
  });

  it("extends the phone app's bundle id", () => {
    expect(watchTarget.buildSettings.PRODUCT_BUNDLE_IDENTIFIER).toBe(
      `${phoneTarget.buildSettings.PRODUCT_BUNDLE_IDENTIFIER}.watchkitapp`,
    );
  });

  it('sends nothing through an API that queues', () => {
    expect(swiftSource).not.toMatch(/transferUserInfo|transferFile|updateApplicationContext/);
  });
});

describe('Wear OS', () => {
  it("has the phone app's application id and signing keys", () => {
    expect(readText('android/wear/build.gradle')).toContain(
      'apply from: "$rootDir/identity.gradle"',
    );
  });

  it.each([
    ['STATE_PATH', 'DATA_CHANGED', phoneModule, wearModule],
    ['REQUEST_PATH', 'REQUEST_RECEIVED', wearModule, phoneModule],
  ])('delivers %s to a service that listens for %s', (constantName, action, sender, receiver) => {
    const [path] = listMatches(sender.kotlinSource, new RegExp(`${constantName} = "(.+)"`, 'g'));

    expect(receiver.services.map((service) => service['intent-filter'])).toContainEqual({
      action: { name: `com.google.android.gms.wearable.${action}` },
      data: { scheme: 'wear', host: '*', path },
    });
  });

  it('looks for the capability that the phone app advertises', () => {
    const [capability] = listMatches(wearModule.kotlinSource, /PHONE_CAPABILITY = "(\w+)"/g);

    expect(readText('android/app/src/main/res/values/wear.xml')).toContain(
      `<item>${capability}</item>`,
    );
  });

  it('does not export the Activity that unlocks from a notification', () => {
    expect(wearModule.activities).toContainEqual(
      expect.objectContaining({ name: '.CallActionActivity', exported: 'false' }),
    );
  });

  it('sends nothing through an API that queues', () => {
    expect(wearModule.kotlinSource).not.toContain('putDataItem');
  });
});
