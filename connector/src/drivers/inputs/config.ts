import { nameSchema } from '@foyer/contract/common';
import { deviceKeySchema } from '@foyer/contract/controllerProtocol';
import { z } from 'zod';
import { portSchema, relayNumberSchema, requireUnique } from '../configFields';

const inputSchema = z.strictObject({
  key: deviceKeySchema,
  name: nameSchema,
  type: z.enum(['door', 'exit', 'tamper', 'input']),
  relay: relayNumberSchema,
  token: z.string().regex(/^[\w-]{16,}$/, 'must be at least 16 letters, digits, - or _'),
  inverted: z.stringbool().default(false),
});

export const actionUrlConfigSchema = z.strictObject({
  port: portSchema.default(8095),
  inputs: z.array(inputSchema).min(1).superRefine(requireUnique('key')),
});
export type ActionUrlConfig = z.output<typeof actionUrlConfigSchema>;
