import type { z } from 'zod';
import { getServices } from '../../services';

const KEY_PREFIX = 'cache:';

/** Resolves undefined for a missing entry, and for one whose shape does not match `schema`. */
export async function readCache<Data>(
  key: string,
  schema: z.ZodType<Data>,
): Promise<Data | undefined> {
  const json = await getServices().storage.getItem(KEY_PREFIX + key);
  return json === null ? undefined : schema.safeParse(JSON.parse(json)).data;
}

/** Everything written here is deleted at sign-out. */
export function writeCache(key: string, data: unknown): Promise<void> {
  return getServices().storage.setItem(KEY_PREFIX + key, JSON.stringify(data));
}

export function removeCache(key: string): Promise<void> {
  return getServices().storage.removeItem(KEY_PREFIX + key);
}

export async function clearCache(): Promise<void> {
  const { storage } = getServices();
  const keys = (await storage.listKeys()).filter((key) => key.startsWith(KEY_PREFIX));
  await Promise.all(keys.map((key) => storage.removeItem(key)));
}
