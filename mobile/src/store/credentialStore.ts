import { credentialSummarySchema } from '@foyer/contract/account';
import { z } from 'zod';
import { listPasskeys, listSessions } from '../api/account';
import type { QueryStore } from './query/queryStore';

const credentialsSchema = z.object({
  sessions: z.array(credentialSummarySchema),
  passkeys: z.array(credentialSummarySchema),
});

export const credentialStore: QueryStore<null, z.output<typeof credentialsSchema>> = {
  name: 'credentials',
  schema: credentialsSchema,
  async fetchData() {
    const [sessions, passkeys] = await Promise.all([listSessions(), listPasskeys()]);
    return { sessions, passkeys };
  },
};
