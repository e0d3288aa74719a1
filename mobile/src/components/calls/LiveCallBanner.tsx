import { hasPermission } from '@foyer/contract/roles';
import type { ReactNode } from 'react';
import { useAccount } from '../../store/accountStore';
import { callListStore } from '../../store/calls/callHistoryStore';
import { isCallRinging } from '../../store/calls/callRules';
import { usePagedQuery } from '../../store/query/pagedStore';
import { getServerTime } from '../../utils/serverClock';
import { CallRow } from './CallRow';

function MonitoredCalls(): ReactNode {
  return usePagedQuery(callListStore, 'ringing')
    .data?.filter((call) => isCallRinging(call, getServerTime()))
    .map((call) => <CallRow key={call.id} call={call} />);
}

/** Shows the ringing calls that staff can answer without being rung. */
export function LiveCallBanner(): ReactNode {
  const canMonitorCalls = useAccount().memberships.some(({ role }) =>
    hasPermission(role, 'calls:monitor'),
  );
  return canMonitorCalls && <MonitoredCalls />;
}
