import { accountEndpoints } from '@foyer/contract/account';
import { getAccount } from '../../services/account';
import { defineRoute, type Route } from '../route';

export const accountRoutes: Route[] = [
  defineRoute(accountEndpoints.getAccount, ({ context, auth }) => getAccount(context, auth)),
];
