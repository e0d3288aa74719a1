import { isIPv4 } from 'node:net';
import { z } from 'zod';

const SENDER_PATTERN = /^(?:[^<>\r\n]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/;
const TURN_URL_PATTERN =
  /^turns?:(?:[\w.-]+|\[[\da-f:]+\])(?::\d{1,5})?(?:\?transport=(?:udp|tcp))?$/;

const secretSchema = z.string().min(32, 'must have at least 32 characters');
const listenAddressSchema = z
  .union([z.ipv4(), z.ipv6(), z.hostname()], 'must be an IP address or a host name')
  .default('127.0.0.1');

function createIntegerSchema(maximum: number): z.ZodType<number> {
  return z
    .string()
    .refine(
      (value) => /^\d+$/.test(value) && Number(value) <= maximum,
      `must be an integer from 0 to ${maximum}`,
    )
    .transform(Number);
}

function createUrlSchema(...schemes: string[]): z.ZodURL {
  const message = `must be a URL that starts with ${schemes.map((scheme) => `${scheme}://`).join(' or ')}`;
  return z.url({
    protocol: new RegExp(`^(${schemes.join('|')})$`),
    abort: true,
    error: (issue) => (issue.input === undefined ? undefined : message),
  });
}

function createListSchema(itemSchema: z.ZodString): z.ZodType<string[]> {
  return z
    .string()
    .transform((value) => value.split(',').map((item) => item.trim()))
    .pipe(z.array(itemSchema))
    .default([]);
}

function isLocalhostUrl(url: string): boolean {
  return URL.parse(url)?.hostname === 'localhost';
}

const publicUrlSchema = createUrlSchema('https', 'http')
  .transform((url) => new URL(url))
  .refine(
    (url) => url.protocol === 'https:' || isLocalhostUrl(url.href),
    'must use HTTPS unless its host is localhost',
  )
  .refine(
    ({ hostname }) => !isIPv4(hostname) && !hostname.startsWith('['),
    'must have a domain name, because passkeys do not work with an IP address',
  )
  .refine((url) => url.href === `${url.origin}/`, 'must have no path, query or credentials')
  .transform((url) => url.origin);

const settingsSchema = z.object({
  DATABASE_URL: createUrlSchema('postgres', 'postgresql'),
  PUBLIC_URL: publicUrlSchema,
  SMTP_URL: createUrlSchema('smtp', 'smtps'),
  MAIL_FROM: z.string().regex(SENDER_PATTERN, 'must be an address, or Name <address>'),
  PIN_SECRET: secretSchema,
  TURN_URLS: createListSchema(
    z
      .string()
      .regex(TURN_URL_PATTERN, 'must be URLs such as turn:turn.example.com:3478?transport=udp'),
  ),
  TURN_SECRET: secretSchema.optional(),
  PUSH_RELAY_URL: createUrlSchema('https', 'http')
    .refine((url) => !/^\w+:\/\/[^/]*@/.test(url), 'must have no credentials; set PUSH_RELAY_TOKEN')
    .optional(),
  PUSH_RELAY_TOKEN: z
    .string()
    .regex(/^[!-~]+$/, 'must be printable ASCII without spaces')
    .optional(),
  IOS_APP_ID: z
    .string()
    .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be <team id>.<bundle id>')
    .optional(),
  ANDROID_APP_ID: z
    .string()
    .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i, 'must be an application id such as app.foyer')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: createListSchema(
    z
      .string()
      .toUpperCase()
      .regex(
        /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
        'must be SHA-256 fingerprints as keytool prints them',
      ),
  ),
  HOST: listenAddressSchema,
  PORT: createIntegerSchema(65_535).default(3000),
  METRICS_HOST: listenAddressSchema,
  METRICS_PORT: createIntegerSchema(65_535).optional(),
  /** The number of reverse proxies in front of the backend. */
  TRUST_PROXY: createIntegerSchema(10).default(0),
});

export type Config = z.output<typeof settingsSchema>;

const configSchema = settingsSchema
  .refine((config) => isLocalhostUrl(config.PUBLIC_URL) || config.TURN_URLS.length > 0, {
    path: ['TURN_URLS'],
    error: 'is required unless PUBLIC_URL is localhost',
  })
  .refine((config) => config.TURN_URLS.length === 0 || config.TURN_SECRET, {
    path: ['TURN_SECRET'],
    error: 'is required with TURN_URLS',
  })
  .refine((config) => !config.IOS_APP_ID || config.PUSH_RELAY_URL, {
    path: ['PUSH_RELAY_URL'],
    error: 'is required with IOS_APP_ID',
  })
  .refine((config) => !config.ANDROID_APP_ID || config.ANDROID_CERT_FINGERPRINTS.length > 0, {
    path: ['ANDROID_CERT_FINGERPRINTS'],
    error: 'is required with ANDROID_APP_ID',
  })
  .refine((config) => config.PORT === 0 || config.METRICS_PORT !== config.PORT, {
    path: ['METRICS_PORT'],
    error: 'must differ from PORT',
  });

export class ConfigError extends Error {}

/** The error names each invalid setting but never its value, which may be a secret. */
export function loadConfig(environment: Record<string, string | undefined>): Config {
  const settings = Object.fromEntries(
    Object.entries(environment).map(([name, value]) => [name, value?.trim() || undefined]),
  );
  const result = configSchema.safeParse(settings, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new ConfigError(['Invalid settings (see .env.example):', ...lines].join('\n'));
}
