import { readFile } from 'node:fs/promises';
import type { AudioCodec } from './drivers/types';

// This module stays directly under src/, so that the URL also resolves from dist/index.js.
export const ASSET_DIRECTORY = new URL('../assets/', import.meta.url);

export const ANNOUNCEMENT_TEXTS = {
  'door-open': 'The door is open',
  'nobody-available': 'Nobody is available',
} as const;
export type AnnouncementName = keyof typeof ANNOUNCEMENT_TEXTS;

/** Headerless 8 kHz G.711 samples. */
export type Announcements = Record<AnnouncementName, Record<AudioCodec, Buffer>>;

async function loadAnnouncement(name: AnnouncementName): Promise<Record<AudioCodec, Buffer>> {
  return {
    PCMU: await readFile(new URL(`${name}.ul`, ASSET_DIRECTORY)),
    PCMA: await readFile(new URL(`${name}.al`, ASSET_DIRECTORY)),
  };
}

export async function loadAnnouncements(): Promise<Announcements> {
  return {
    'door-open': await loadAnnouncement('door-open'),
    'nobody-available': await loadAnnouncement('nobody-available'),
  };
}
