/** Derives every phone and watch icon from assets/icon.svg. */
import { mkdir, readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { XMLParser } from 'fast-xml-parser';
import sharp from 'sharp';

const MOBILE_DIRECTORY = path.join(import.meta.dirname, '..');
const DRAWABLE_DIRECTORIES = ['app', 'wear'].map((moduleName) =>
  path.join(MOBILE_DIRECTORY, `android/${moduleName}/src/main/res/drawable`),
);
const PHONE_CATALOG = path.join(MOBILE_DIRECTORY, 'ios/Foyer/Images.xcassets');
const WATCH_CATALOG = path.join(MOBILE_DIRECTORY, 'ios/FoyerWatch/Assets.xcassets');

// Side lengths of centred squares, in the units of icon.svg's viewBox.
const CANVAS_SIZE = 108;
const APP_ICON_SIZE = 68;
const GLYPH_SIZE = 48;

interface IconSource {
  svg: { rect: { fill: string }; path: { d: string }[] };
}

const parser = new XMLParser({ ignoreAttributes: false, attributeNamePrefix: '' });
const { svg }: IconSource = parser.parse(await readFile(`${MOBILE_DIRECTORY}/assets/icon.svg`));
const glyphPathData = svg.path.map(({ d }) => d).join('');

async function writeDrawable(name: string, sizeDp: number, cropSize: number): Promise<void> {
  const translation = (cropSize - CANVAS_SIZE) / 2;
  const xml = `<!-- Generated from assets/icon.svg by scripts/generateIcons.mts. -->
<vector xmlns:android="http://schemas.android.com/apk/res/android"
    android:width="${sizeDp}dp"
    android:height="${sizeDp}dp"
    android:viewportWidth="${cropSize}"
    android:viewportHeight="${cropSize}">
    <group android:translateX="${translation}" android:translateY="${translation}">
        <path android:fillColor="#FFFFFF" android:pathData="${glyphPathData}" />
    </group>
</vector>
`;
  for (const directory of DRAWABLE_DIRECTORIES) {
    await writeFile(path.join(directory, `${name}.xml`), xml);
  }
}

function renderGlyph(sizePx: number, cropSize: number): ReturnType<typeof sharp> {
  const offset = (CANVAS_SIZE - cropSize) / 2;
  const viewBox = `${offset} ${offset} ${cropSize} ${cropSize}`;
  const markup = `<svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="${viewBox}">
    <path fill="#FFFFFF" d="${glyphPathData}" />
  </svg>`;
  return sharp(Buffer.from(markup));
}

async function writeImageSet(
  directory: string,
  image: ReturnType<typeof sharp>,
  attributes: Record<string, string>,
): Promise<void> {
  const contents = {
    images: [{ filename: 'image.png', idiom: 'universal', ...attributes }],
    info: { author: 'xcode', version: 1 },
  };
  await mkdir(directory, { recursive: true });
  await image.toFile(path.join(directory, 'image.png'));
  await writeFile(path.join(directory, 'Contents.json'), `${JSON.stringify(contents, null, 2)}\n`);
}

await writeDrawable('ic_launcher_foreground', 108, CANVAS_SIZE);
await writeDrawable('ic_notification', 24, GLYPH_SIZE);

// The App Store rejects an icon with an alpha channel.
const appIcon = renderGlyph(1024, APP_ICON_SIZE).flatten({ background: svg.rect.fill });
await writeImageSet(`${PHONE_CATALOG}/AppIcon.appiconset`, appIcon, {
  platform: 'ios',
  size: '1024x1024',
});
await writeImageSet(`${WATCH_CATALOG}/AppIcon.appiconset`, appIcon, {
  platform: 'watchos',
  size: '1024x1024',
});
await writeImageSet(`${PHONE_CATALOG}/LaunchIcon.imageset`, renderGlyph(360, GLYPH_SIZE), {
  scale: '3x',
});
await writeImageSet(`${PHONE_CATALOG}/CallIcon.imageset`, renderGlyph(120, GLYPH_SIZE), {
  scale: '3x',
});
