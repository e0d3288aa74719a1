import { WEEKDAYS, type ScheduleGroup } from '@foyer/contract/schedules';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '../../theme/ThemeProvider';
import { radii, sizes, spacing } from '../../theme/tokens';
import { WallClockInput } from '../form/WallClockInput';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Touchable } from '../ui/Touchable';

interface Props {
  group: ScheduleGroup;
  onChange(group: ScheduleGroup): void;
  onRemove?(): void;
}

export function ScheduleGroupEditor({ group, onChange, onRemove }: Props): ReactNode {
  const styles = useStyles();
  const { weekdays, start, end } = group;

  function toggleWeekday(weekday: number): void {
    const otherWeekdays = weekdays.filter((other) => other !== weekday);
    onChange({
      ...group,
      weekdays: weekdays.includes(weekday) ? otherWeekdays : [...weekdays, weekday],
    });
  }

  return (
    <View style={styles.group}>
      <View style={styles.days}>
        {WEEKDAYS.map(({ weekday, name, shortName }) => {
          const isSelected = weekdays.includes(weekday);
          return (
            <Touchable
              key={weekday}
              role="checkbox"
              aria-label={name}
              aria-checked={isSelected}
              onPress={() => toggleWeekday(weekday)}
              style={[styles.day, isSelected && styles.selectedDay]}
            >
              <AppText variant="label" color={isSelected ? 'onTone' : 'neutral'}>
                {shortName}
              </AppText>
            </Touchable>
          );
        })}
      </View>
      <View style={styles.times}>
        <WallClockInput
          label="Start time"
          mode="time"
          value={start}
          initialValue={start}
          onChange={(time) => onChange({ ...group, start: time })}
        />
        <Icon name="arrow-right" color="neutral" size={20} />
        <WallClockInput
          label="End time"
          mode="time"
          value={end}
          initialValue={end}
          onChange={(time) => onChange({ ...group, end: time })}
        />
        {onRemove && (
          <IconButton
            icon="close"
            label={`Remove ${start} to ${end}`}
            variant="plain"
            color="neutral"
            onPress={onRemove}
          />
        )}
      </View>
      {end <= start && (
        <AppText variant="small" color="neutral">
          Ends at {end} the next day.
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  group: { gap: spacing.md, paddingTop: spacing.md, borderTopWidth: 1, borderColor: colors.border },
  days: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  day: {
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.neutralContainer,
  },
  selectedDay: { backgroundColor: colors.primary },
  times: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
}));
