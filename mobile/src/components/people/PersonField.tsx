import type { PersonSummary } from '@foyer/contract/people';
import { useState, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { usePeopleSearch } from '../../hooks/usePeopleSearch';
import { peopleListStore } from '../../store/peopleStore';
import { Field } from '../form/Field';
import { OptionRow } from '../form/OptionSheet';
import { PickerButton } from '../form/PickerButton';
import { AppText } from '../ui/AppText';
import { BottomSheet } from '../ui/BottomSheet';
import { QueryStatus } from '../ui/QueryStatus';
import { SearchField } from '../ui/SearchField';

interface SheetProps {
  selectedUserId: string;
  onSelect(person: PersonSummary): void;
  onClose(): void;
}

function PersonSheet({ selectedUserId, onSelect, onClose }: SheetProps): ReactNode {
  const { search, setSearch, query } = usePeopleSearch(peopleListStore);
  return (
    <BottomSheet title="Person" isScrollable={false} onClose={onClose}>
      <SearchField label="Search people" value={search} onChange={setSearch} />
      <QueryStatus query={query} />
      {query.data?.length === 0 && (
        <AppText color="neutral" align="center">
          No matches.
        </AppText>
      )}
      <FlatList
        data={query.data}
        renderItem={({ item: person }) => (
          <OptionRow
            role="radio"
            option={{
              value: person.userId,
              label: person.name,
              caption: [...person.unitNames, person.email].join(' · '),
            }}
            isSelected={person.userId === selectedUserId}
            onPress={() => onSelect(person)}
          />
        )}
        onEndReached={query.loadNextPage}
        keyboardShouldPersistTaps="handled"
      />
    </BottomSheet>
  );
}

interface Props {
  value: string;
  errorMessage?: string;
  onChange(userId: string): void;
}

/** Searches on the backend, because an organisation can have too many people to load. */
export function PersonField({ value, errorMessage, onChange }: Props): ReactNode {
  const [isOpen, setIsOpen] = useState(false);
  const [selectedName, setSelectedName] = useState<string>();

  function selectPerson({ userId, name }: PersonSummary): void {
    setIsOpen(false);
    setSelectedName(name);
    onChange(userId);
  }

  return (
    <Field label="Person" errorMessage={errorMessage}>
      <PickerButton
        label="Person"
        valueText={selectedName}
        placeholder="Choose"
        icon="chevron-down"
        isInvalid={errorMessage !== undefined}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <PersonSheet
          selectedUserId={value}
          onSelect={selectPerson}
          onClose={() => setIsOpen(false)}
        />
      )}
    </Field>
  );
}
