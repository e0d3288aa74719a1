import { BlockList } from 'node:net';
import { createSecureContext } from 'node:tls';
import { nameSchema } from '@foyer/contract/common';
import { z } from 'zod';
import { fileContentSchema, portSchema, relayNumberSchema, requireUnique } from '../configFields';
import { httpDeviceSchema } from '../http/config';

const LAN_SUBNETS = new BlockList();
LAN_SUBNETS.addSubnet('10.0.0.0', 8);
LAN_SUBNETS.addSubnet('127.0.0.0', 8);
LAN_SUBNETS.addSubnet('172.16.0.0', 12);
LAN_SUBNETS.addSubnet('192.168.0.0', 16);

const sipUserSchema = z.string().regex(/^[\w.*#+-]{1,64}$/, 'must be letters, digits or .*#+-_');

const panelConfigSchema = z.strictObject({
  name: nameSchema,
  relay: relayNumberSchema,
  username: sipUserSchema,
  password: z.string().min(12, 'must have at least 12 characters'),
  registers: z.stringbool().default(true),
  earlyMedia: z.stringbool().default(true),
  unencryptedAddress: z
    .ipv4({ abort: true })
    .refine((address) => LAN_SUBNETS.check(address), 'must be a private IPv4 address')
    .optional(),
  snapshot: httpDeviceSchema.optional(),
});
export type PanelConfig = z.output<typeof panelConfigSchema>;

const tlsConfigSchema = z
  .strictObject({
    port: portSchema.default(5061),
    certificate: fileContentSchema,
    key: fileContentSchema,
  })
  .superRefine(({ certificate, key }, context) => {
    try {
      createSecureContext({ cert: certificate, key });
    } catch {
      context.addIssue('certificate and key must be a matching pair in PEM format');
    }
  });

export const sipConfigSchema = z
  .strictObject({
    tls: tlsConfigSchema.optional(),
    port: portSchema.default(5060),
    minRtpPort: portSchema.default(20_000),
    maxRtpPort: portSchema.default(20_999),
    receptionNumber: sipUserSchema.default('0'),
    keypadNumber: sipUserSchema.optional(),
    panels: z.array(panelConfigSchema).min(1).max(32).superRefine(requireUnique('username')),
  })
  .refine(({ tls, panels }) => tls || panels.every((panel) => panel.unencryptedAddress), {
    path: ['tls'],
    error: 'is required unless every panel has an unencryptedAddress',
  })
  .refine(({ minRtpPort, maxRtpPort }) => maxRtpPort - minRtpPort >= 16, {
    path: ['maxRtpPort'],
    error: 'must exceed minRtpPort by at least 16',
  })
  .refine(({ keypadNumber, receptionNumber }) => keypadNumber !== receptionNumber, {
    path: ['keypadNumber'],
    error: 'must differ from receptionNumber',
  });
export type SipConfig = z.output<typeof sipConfigSchema>;
