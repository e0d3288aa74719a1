import { readFileSync } from 'node:fs';
import { relaySchema } from '@foyer/contract/entrances';
import { z } from 'zod';

// The file is parsed with YAML's failsafe schema, so every scalar arrives as a string.
export const integerSchema = z.string().regex(/^\d+$/, 'must be an integer').transform(Number);
export const positiveIntegerSchema = integerSchema.pipe(z.int().min(1));
export const portSchema = integerSchema.pipe(z.int().min(1).max(65_535));
export const relayNumberSchema = integerSchema.pipe(relaySchema);

/** Converts a path to the content of its file. */
export const fileContentSchema = z.string().transform((path, context) => {
  try {
    return readFileSync(path, 'utf8');
  } catch (error) {
    context.addIssue(`cannot read ${path}: ${(error as NodeJS.ErrnoException).code}`);
    return z.NEVER;
  }
});

export function createUrlSchema(protocol: 'http' | 'rtsp'): z.ZodURL {
  return z
    .url({
      protocol: new RegExp(`^${protocol}s?$`),
      hostname: /./,
      error: `must be a URL that starts with ${protocol}:// or ${protocol}s://`,
      abort: true,
    })
    .refine(
      (url) => !new URL(url).username && !new URL(url).password,
      'must not contain credentials; use the username and password keys',
    );
}

export function isLoopbackUrl(url: string): boolean {
  return ['localhost', '127.0.0.1', '[::1]'].includes(new URL(url).hostname);
}

/** Returns a refinement that reports each array item that repeats an earlier item's `key`. */
export function requireUnique<Key extends string>(
  key: Key,
): (items: Record<Key, unknown>[], context: z.RefinementCtx) => void {
  return (items, context) => {
    items.forEach((item, index) => {
      if (items.findIndex((other) => other[key] === item[key]) === index) return;
      context.addIssue({ code: 'custom', path: [index, key], message: 'must be unique' });
    });
  };
}
