import { callSchema, type Call, type CallOutcome } from '@foyer/contract/calls';
import { getCall, listCalls } from '../../api/calls';
import { createPagedStore } from '../query/pagedStore';
import { refreshQueries, type QueryStore } from '../query/queryStore';

/** Its parameter is the outcome to filter by, or null for all calls. */
export const callListStore = createPagedStore<CallOutcome | null, Call>({
  name: 'calls',
  itemSchema: callSchema,
  fetchPage: (outcome, cursor) => listCalls({ outcome: outcome ?? undefined, cursor }),
  shouldPersist: (outcome) => outcome !== 'ringing',
});

export const callDetailStore: QueryStore<string, Call> = {
  name: 'call',
  schema: callSchema,
  fetchData: getCall,
};

export function refreshCallHistory(): void {
  void refreshQueries(callListStore);
  void refreshQueries(callDetailStore);
}
