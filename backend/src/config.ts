import { z } from 'zod';

const portSchema = z.coerce.number().int().min(0).max(65_535);
const secretSchema = z.string().min(32, 'must have at least 32 characters');
const httpUrlSchema = z.url({ protocol: /^https?$/ });

function createListSchema(pattern: RegExp, message: string): z.ZodType<string[]> {
  return z
    .string()
    .transform((value) => value.split(',').map((item) => item.trim()))
    .pipe(z.array(z.string().regex(pattern, message)))
    .default([]);
}

function isLocalhostUrl(url: string): boolean {
  return URL.parse(url)?.hostname === 'localhost';
}

const configSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
    PUBLIC_URL: httpUrlSchema
      .refine(
        (url) => url.startsWith('https:') || isLocalhostUrl(url),
        'must use HTTPS unless its host is localhost',
      )
      .transform((url) => new URL(url).origin),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    PIN_SECRET: secretSchema,
    TURN_URLS: createListSchema(/^turns?:\S+$/, 'must be a turn: or turns: URL'),
    TURN_SECRET: secretSchema.optional(),
    PUSH_RELAY_URL: httpUrlSchema.optional(),
    PUSH_RELAY_TOKEN: z
      .string()
      .regex(/^[!-~]+$/, 'must be printable ASCII without spaces')
      .optional(),
    IOS_APP_ID: z
      .string()
      .regex(/^[A-Z0-9]{10}\.[\w.-]+$/, 'must be <team id>.<bundle id>')
      .optional(),
    ANDROID_APP_ID: z.string().optional(),
    ANDROID_CERT_FINGERPRINTS: createListSchema(
      /^([0-9A-F]{2}:){31}[0-9A-F]{2}$/,
      'must be a SHA-256 fingerprint as keytool prints it',
    ),
    HOST: z.string().default('127.0.0.1'),
    PORT: portSchema.default(3000),
    METRICS_HOST: z.string().default('127.0.0.1'),
    METRICS_PORT: portSchema.optional(),
    /** The number of reverse proxies in front of the backend. */
    TRUST_PROXY: z.coerce.number().int().min(0).default(0),
  })
  .superRefine((config, refinement) => {
    function requireSetting(name: string, isSet: boolean, condition: string): void {
      if (!isSet)
        refinement.addIssue({ code: 'custom', path: [name], message: `is required ${condition}` });
    }
    if (!isLocalhostUrl(config.PUBLIC_URL)) {
      requireSetting('TURN_URLS', config.TURN_URLS.length > 0, 'unless PUBLIC_URL is localhost');
    }
    if (config.TURN_URLS.length > 0)
      requireSetting('TURN_SECRET', Boolean(config.TURN_SECRET), 'with TURN_URLS');
    if (config.IOS_APP_ID)
      requireSetting('PUSH_RELAY_URL', Boolean(config.PUSH_RELAY_URL), 'with IOS_APP_ID');
    if (config.ANDROID_APP_ID) {
      requireSetting(
        'ANDROID_CERT_FINGERPRINTS',
        config.ANDROID_CERT_FINGERPRINTS.length > 0,
        'with ANDROID_APP_ID',
      );
    }
  });

export type Config = z.output<typeof configSchema>;

export class ConfigError extends Error {}

/** The error names each invalid setting but never its value, which may be a secret. */
export function loadConfig(environment: Record<string, string | undefined>): Config {
  const settings = Object.fromEntries(
    Object.entries(environment).filter(([, value]) => value !== ''),
  );
  const result = configSchema.safeParse(settings, {
    error: (issue) => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${String(issue.path[0])}: ${issue.message}`);
  throw new ConfigError(['Invalid settings (see .env.example):', ...lines].join('\n'));
}
