import { z } from 'zod';
import { integerSchema, positiveIntegerSchema, relayNumberSchema } from '../configFields';
import { httpDeviceSchema } from '../http/config';

const relayDeviceSchema = httpDeviceSchema.extend({ relay: relayNumberSchema });

const pathSchema = z.string().regex(/^\/(?![/\\])/, 'must be a path that starts with one /');

const patternSchema = z
  .string()
  .min(1)
  .transform((source, context) => {
    try {
      return new RegExp(source);
    } catch {
      context.addIssue('must be a regular expression');
      return z.NEVER;
    }
  });

const urlRelaySchema = relayDeviceSchema
  .extend({
    type: z.literal('url'),
    pulsePath: pathSchema.regex(
      /^([^{}]|\{seconds\}|\{milliseconds\})*$/,
      'supports only the placeholders {seconds} and {milliseconds}',
    ),
    successPattern: patternSchema,
    checkPath: pathSchema,
  })
  .refine(({ pulsePath, checkPath }) => pulsePath !== checkPath, {
    path: ['checkPath'],
    error: 'must differ from pulsePath, because a test must not open the door',
  });
export type UrlRelayConfig = z.output<typeof urlRelaySchema>;

export const relayConfigSchema = z.discriminatedUnion('type', [
  relayDeviceSchema.extend({
    type: z.enum(['2n', 'akuvox', 'dahua', 'hikvision']),
    output: positiveIntegerSchema.default(1),
  }),
  relayDeviceSchema.extend({ type: z.literal('shelly'), output: integerSchema.default(0) }),
  urlRelaySchema,
]);
export type RelayConfig = z.output<typeof relayConfigSchema>;
