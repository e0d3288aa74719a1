import {
  flattenScheduleGroups,
  groupSchedule,
  type Schedule,
  type ScheduleGroup,
} from '@foyer/contract/schedules';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { getServerTime } from '../../utils/serverClock';
import { formatTimezoneSuffix } from '../../utils/time';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { SwitchRow } from '../ui/SwitchRow';
import { ScheduleGroupEditor } from './ScheduleGroupEditor';

const WORKING_HOURS: ScheduleGroup = { weekdays: [1, 2, 3, 4, 5], start: '09:00', end: '17:00' };

interface Props {
  timezone: string;
  value: Schedule | null | undefined;
  errorMessage?: string;
  onChange(schedule: Schedule | null): void;
}

/** Belongs in a `Card` without padding. */
export function ScheduleField({ timezone, value, errorMessage, onChange }: Props): ReactNode {
  // A group with no weekdays, or with the times of another, cannot be derived from `value`.
  const [groups, setGroups] = useState(() => groupSchedule(value ?? []));

  function changeGroups(newGroups: ScheduleGroup[]): void {
    setGroups(newGroups);
    onChange(newGroups.length > 0 ? flattenScheduleGroups(newGroups) : null);
  }

  return (
    <>
      <SwitchRow
        title="Weekly schedule"
        caption={`Only on chosen days and hours${formatTimezoneSuffix(getServerTime(), timezone)}`}
        value={groups.length > 0}
        onChange={(isEnabled) => changeGroups(isEnabled ? [WORKING_HOURS] : [])}
      />
      {groups.length > 0 && (
        <View style={styles.groups}>
          {groups.map((group, index) => (
            <ScheduleGroupEditor
              key={index}
              group={group}
              onChange={(newGroup) =>
                changeGroups(groups.map((other) => (other === group ? newGroup : other)))
              }
              onRemove={
                groups.length > 1
                  ? () => changeGroups(groups.filter((other) => other !== group))
                  : undefined
              }
            />
          ))}
          {errorMessage !== undefined && <Banner tone="error" message={errorMessage} />}
          <Button
            label="Add other hours"
            icon="plus"
            variant="text"
            isCompact
            onPress={() => changeGroups([...groups, { ...WORKING_HOURS, weekdays: [] }])}
          />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
