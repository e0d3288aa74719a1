import type { CallOutcome } from '@foyer/contract/calls';
import { useState, type ReactNode } from 'react';
import { CALL_OUTCOMES } from '../components/calls/callLabels';
import { CallRow } from '../components/calls/CallRow';
import { ChipGroup } from '../components/ui/ChipGroup';
import type { EmptyStateProps } from '../components/ui/EmptyState';
import type { Option } from '../components/ui/options';
import { QueryList } from '../components/ui/QueryList';
import { Screen } from '../components/ui/Screen';
import { callListStore } from '../store/calls/callHistoryStore';
import { usePagedQuery } from '../store/query/pagedStore';

const FILTER_OUTCOMES: CallOutcome[] = ['missed', 'answered', 'unlocked', 'declined'];
const OUTCOME_OPTIONS: Option<CallOutcome | null>[] = [
  { value: null, label: 'All' },
  ...FILTER_OUTCOMES.map((value) => ({ value, label: CALL_OUTCOMES[value].label })),
];

const NO_CALLS: EmptyStateProps = {
  icon: 'doorbell-video',
  title: 'No calls yet',
  message: 'When a visitor rings, the call and their snapshot will appear here.',
};

export function CallHistoryScreen(): ReactNode {
  const [outcome, setOutcome] = useState<CallOutcome | null>(null);
  const query = usePagedQuery(callListStore, outcome);
  const noMatches: EmptyStateProps = {
    icon: 'filter-outline',
    title: `No ${outcome} calls`,
    message: 'Try another filter.',
    action: { label: 'Show all calls', onPress: () => setOutcome(null) },
  };

  return (
    <Screen title="Calls" variant="root" isScrollable={false}>
      <QueryList
        query={query}
        renderItem={(call) => <CallRow call={call} />}
        emptyState={outcome === null ? NO_CALLS : noMatches}
        header={
          <ChipGroup
            label="Outcome"
            options={OUTCOME_OPTIONS}
            value={outcome}
            onChange={setOutcome}
          />
        }
      />
    </Screen>
  );
}
