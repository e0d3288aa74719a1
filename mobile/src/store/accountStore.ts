import { accountSchema, type Account, type Membership } from '@foyer/contract/account';
import { idSchema } from '@foyer/contract/common';
import { hasPermission, type Permission } from '@foyer/contract/roles';
import { createContext, useContext } from 'react';
import { create } from 'zustand';
import { getAccount } from '../api/account';
import { logError } from '../utils/errors';
import { readCache, writeCache } from './query/persistentCache';
import type { QueryStore } from './query/queryStore';

const SELECTED_ORG_KEY = 'selectedOrgId';

export const accountStore: QueryStore<null, Account> = {
  name: 'account',
  schema: accountSchema,
  fetchData: getAccount,
};

/** The root navigator provides the account before it mounts any signed-in screen. */
export const AccountContext = createContext<Account | null>(null);

const useSelectedOrgStore = create<{ orgId?: string }>(() => ({}));

export async function restoreSelectedOrganisation(): Promise<void> {
  useSelectedOrgStore.setState({ orgId: await readCache(SELECTED_ORG_KEY, idSchema) });
}

export function selectOrganisation(orgId: string): void {
  useSelectedOrgStore.setState({ orgId });
  writeCache(SELECTED_ORG_KEY, orgId).catch(logError);
}

export function useAccount(): Account {
  const account = useContext(AccountContext);
  if (!account) throw new Error('useAccount was called outside AccountContext');
  return account;
}

/** The membership of the organisation chosen in Settings, which the management screens use. */
export function useMembership(): Membership {
  const { memberships, user } = useAccount();
  const { orgId } = useSelectedOrgStore();
  const membership = memberships.find((candidate) => candidate.orgId === orgId) ?? memberships[0];
  if (!membership) throw new Error(`User ${user.id} has no membership`);
  return membership;
}

/** Checks the role in `orgId`, or by default in the organisation chosen in Settings. */
export function usePermission(permission: Permission, orgId?: string): boolean {
  const selectedOrgId = useMembership().orgId;
  const membership = useAccount().memberships.find(
    (candidate) => candidate.orgId === (orgId ?? selectedOrgId),
  );
  return membership !== undefined && hasPermission(membership.role, permission);
}

/** Calls cover every organisation of the user, not only the selected one. */
export function useCanReceiveCalls(): boolean {
  return useAccount().memberships.some(({ role }) => hasPermission(role, 'calls:read'));
}
