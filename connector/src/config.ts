import { readFile } from 'node:fs/promises';
import { controllerAuthSchema } from '@foyer/contract/controllerProtocol';
import { LineCounter, parseDocument, visit } from 'yaml';
import { z } from 'zod';
import { cameraConfigSchema, mediaMtxConfigSchema } from './drivers/cameras/config';
import {
  createUrlSchema,
  isLoopbackUrl,
  positiveIntegerSchema,
  requireUnique,
} from './drivers/configFields';
import { actionUrlConfigSchema } from './drivers/inputs/config';
import { relayConfigSchema } from './drivers/relays/config';
import { sipConfigSchema } from './drivers/sip/config';

const configSchema = z.strictObject({
  backendUrl: createUrlSchema('http').refine(
    (url) => url.startsWith('https:') || isLoopbackUrl(url),
    'must use https:// unless its host is localhost',
  ),
  serial: controllerAuthSchema.shape.serial,
  secret: controllerAuthSchema.shape.secret.min(1),
  stateDirectory: z.string().min(1).default('/var/lib/foyer-connector'),
  lanAddress: z.ipv4().refine((address) => address !== '0.0.0.0', 'must not be 0.0.0.0'),
  mediaAddress: z.union([z.ipv4(), z.ipv6()], 'must be an IP address').optional(),
  heldOpenSeconds: positiveIntegerSchema.pipe(z.int().max(86_400)).default(60),
  sip: sipConfigSchema.optional(),
  relays: z.array(relayConfigSchema).superRefine(requireUnique('relay')).default([]),
  mediaMtx: mediaMtxConfigSchema.prefault({}),
  cameras: z.array(cameraConfigSchema).max(64).superRefine(requireUnique('key')).default([]),
  actionUrls: actionUrlConfigSchema.optional(),
});
export type Config = z.output<typeof configSchema>;

/** Reports syntax errors by line and code, because the parser's messages can quote a password. */
function parseYaml(text: string): unknown {
  const lineCounter = new LineCounter();
  // The failsafe schema has only strings, so a password or number such as 007 is not converted.
  const document = parseDocument(text, { schema: 'failsafe', lineCounter });
  const errors: { code: string; pos: number[] }[] = [...document.errors, ...document.warnings];
  visit(document, {
    Alias(_key, alias) {
      if (!alias.resolve(document)) errors.push({ code: 'BAD_ALIAS', pos: alias.range ?? [] });
    },
  });
  const [error] = errors;
  if (!error) return document.toJS();
  const { line } = lineCounter.linePos(error.pos[0] ?? 0);
  throw new Error(
    `invalid YAML on line ${line} (${error.code}); check the indentation, and quote values that contain punctuation`,
  );
}

export function parseConfig(text: string): Config {
  const result = configSchema.safeParse(parseYaml(text), {
    error: ({ input }) => (input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map(
    ({ path, message }) => `${z.core.toDotPath(path) || 'top level'}: ${message}`,
  );
  throw new Error(['invalid configuration', ...lines].join('\n  '));
}

export async function loadConfig(path: string): Promise<Config> {
  return parseConfig(await readFile(path, 'utf8'));
}
