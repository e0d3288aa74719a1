import { accountEndpoints, type Account } from '@foyer/contract/account';
import { callApi } from './client';

export function getAccount(): Promise<Account> {
  return callApi(accountEndpoints.getAccount, {});
}
