import { accountEndpoints } from '@foyer/contract/account';
import { deleteAccount, getAccount } from '../../services/account';
import {
  deletePasskey,
  deleteSession,
  listPasskeys,
  listSessions,
  revokeOtherPhones,
} from '../../services/auth/credentials';
import { defineRoute, type Route } from '../route';

export const accountRoutes: Route[] = [
  defineRoute(accountEndpoints.getAccount, ({ context, auth }) => getAccount(context, auth)),
  defineRoute(accountEndpoints.deleteAccount, ({ context, auth }) => deleteAccount(context, auth)),
  defineRoute(accountEndpoints.listSessions, ({ auth }) => listSessions(auth)),
  defineRoute(accountEndpoints.deleteSession, ({ context, auth, params }) =>
    deleteSession(context, auth, params.sessionId),
  ),
  defineRoute(accountEndpoints.listPasskeys, ({ auth }) => listPasskeys(auth)),
  defineRoute(accountEndpoints.deletePasskey, ({ context, auth, params }) =>
    deletePasskey(context, auth, params.passkeyId),
  ),
  defineRoute(accountEndpoints.revokeOtherPhones, ({ context, auth }) =>
    revokeOtherPhones(context, auth),
  ),
];
