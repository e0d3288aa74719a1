import { formatSchedule } from '@foyer/contract/schedules';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useField } from '../../hooks/useField';
import { spacing } from '../../theme/tokens';
import { formatDateTime } from '../../utils/time';
import { DateTimeField } from '../form/DateTimeField';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { ListItem } from '../ui/ListItem';
import type { GrantTarget } from './accessOptions';
import type { PersonForm } from './personForm';
import { ScheduleField } from './ScheduleField';

interface Props {
  form: PersonForm;
  index: number;
  target: GrantTarget;
}

/** Summarises one grant, and expands to edit its window and schedule. */
export function GrantCard({ form, index, target }: Props): ReactNode {
  const validFrom = useField(form, `grants.${index}.validFrom`);
  const validTo = useField(form, `grants.${index}.validTo`);
  const schedule = useField(form, `grants.${index}.schedule`);
  const [isExpanded, setIsExpanded] = useState(false);
  if (!isExpanded && [validFrom, validTo, schedule].some((field) => field.errorMessage)) {
    setIsExpanded(true);
  }

  const { timezone } = target;
  const limits = [
    validFrom.value && `Starts: ${formatDateTime(validFrom.value, timezone)}`,
    validTo.value && `Ends: ${formatDateTime(validTo.value, timezone)}`,
    schedule.value && formatSchedule(schedule.value),
  ].filter(Boolean);

  return (
    <Card>
      <ListItem
        icon={target.icon}
        title={target.label}
        caption={`${target.caption}\n${limits.join('\n') || 'At any time'}`}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="neutral" />}
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <>
          <View style={styles.window}>
            <DateTimeField label="Valid from" emptyLabel="Now" timezone={timezone} {...validFrom} />
            <DateTimeField label="Valid to" emptyLabel="No end" timezone={timezone} {...validTo} />
          </View>
          <ScheduleField timezone={timezone} {...schedule} />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  window: { gap: spacing.md, paddingHorizontal: spacing.md, paddingBottom: spacing.xs },
});
