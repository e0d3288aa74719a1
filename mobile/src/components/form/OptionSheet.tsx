import { useState, type ReactNode } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { sizes, spacing } from '../../theme/tokens';
import { matchesSearch } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Icon } from '../ui/Icon';
import { IconTile } from '../ui/IconTile';
import type { Option } from '../ui/options';
import { SearchField } from '../ui/SearchField';
import { Touchable } from '../ui/Touchable';

const MIN_SEARCHABLE_OPTION_COUNT = 9;

const SELECTION_ICONS = {
  radio: { selected: 'radiobox-marked', unselected: 'radiobox-blank' },
  checkbox: { selected: 'checkbox-marked', unselected: 'checkbox-blank-outline' },
} as const;

interface OptionRowProps {
  option: Option<unknown>;
  role: 'radio' | 'checkbox';
  isSelected: boolean;
  onPress(): void;
}

export function OptionRow({ option, role, isSelected, onPress }: OptionRowProps): ReactNode {
  return (
    <Touchable role={role} aria-checked={isSelected} onPress={onPress} style={styles.row}>
      {option.icon && <IconTile icon={option.icon} />}
      <View style={styles.text}>
        <AppText>{option.label}</AppText>
        {option.caption !== undefined && (
          <AppText variant="small" color="neutral" numberOfLines={3}>
            {option.caption}
          </AppText>
        )}
      </View>
      <Icon
        name={SELECTION_ICONS[role][isSelected ? 'selected' : 'unselected']}
        color={isSelected ? 'primary' : 'neutral'}
        size={24}
      />
    </Touchable>
  );
}

interface Props<Value> {
  title: string;
  role: OptionRowProps['role'];
  options: Option<Value>[];
  selectedValues: Value[];
  /** Shown when there are no options at all. */
  emptyMessage?: string;
  onSelect(value: Value): void;
  onClose(): void;
}

export function OptionSheet<Value>({
  title,
  role,
  options,
  selectedValues,
  emptyMessage = 'Nothing to choose from yet.',
  onSelect,
  onClose,
}: Props<Value>): ReactNode {
  const [search, setSearch] = useState('');
  return (
    <BottomSheet
      title={title}
      onClose={onClose}
      isScrollable={false}
      footer={role === 'checkbox' && <Button label="Done" onPress={onClose} />}
    >
      {options.length >= MIN_SEARCHABLE_OPTION_COUNT && (
        <SearchField label="Search" value={search} onChange={setSearch} />
      )}
      <FlatList
        data={options.filter(({ label, caption = '' }) =>
          matchesSearch(`${label} ${caption}`, search),
        )}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <OptionRow
            option={item}
            role={role}
            isSelected={selectedValues.includes(item.value)}
            onPress={() => onSelect(item.value)}
          />
        )}
        ListEmptyComponent={
          <AppText color="neutral" align="center" style={styles.emptyMessage}>
            {options.length === 0 ? emptyMessage : 'No matches.'}
          </AppText>
        }
        keyboardShouldPersistTaps="handled"
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.control,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1 },
  emptyMessage: { padding: spacing.xl },
});
