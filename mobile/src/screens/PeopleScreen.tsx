import { hasPermission } from '@foyer/contract/roles';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { revokePin } from '../api/pins';
import { GuestInviteRow } from '../components/guests/GuestInviteRow';
import { PersonRow } from '../components/people/PersonRow';
import { SearchableList } from '../components/people/SearchableList';
import { PinRow } from '../components/pins/PinRow';
import { IconButton } from '../components/ui/IconButton';
import { Screen } from '../components/ui/Screen';
import { SegmentedControl } from '../components/ui/SegmentedControl';
import { useStackNavigation } from '../navigation/stack';
import { useMembership } from '../store/accountStore';
import { guestInviteListStore } from '../store/guestInviteStore';
import { peopleListStore } from '../store/peopleStore';
import { pinListStore } from '../store/pinStore';
import { spacing } from '../theme/tokens';

const SEGMENTS = [
  {
    value: 'people',
    label: 'People',
    permission: 'people:manage',
    addLabel: 'Add person',
    formRoute: 'PersonForm',
    emptyState: {
      icon: 'account-group-outline',
      title: 'Nobody here yet',
      message: 'Add the people who live or work here.',
    },
  },
  {
    value: 'pins',
    label: 'PINs',
    permission: 'pins:manage',
    addLabel: 'New PIN',
    formRoute: 'PinForm',
    emptyState: {
      icon: 'dialpad',
      title: 'No PINs yet',
      message: 'A PIN opens a door from its keypad, with no phone.',
    },
  },
  {
    value: 'guests',
    label: 'Guests',
    permission: 'guests:manage',
    addLabel: 'Invite guest',
    formRoute: 'GuestInviteForm',
    emptyState: {
      icon: 'account-clock-outline',
      title: 'No guests yet',
      message: 'A guest opens chosen doors for a limited time.',
    },
  },
] as const;

export function PeopleScreen(): ReactNode {
  const navigation = useStackNavigation();
  const { role, orgName } = useMembership();
  const [selectedValue, setSelectedValue] = useState<string>();
  const segments = SEGMENTS.filter(({ permission }) => hasPermission(role, permission));
  const segment = segments.find(({ value }) => value === selectedValue) ?? SEGMENTS[0];
  const addAction = {
    label: segment.addLabel,
    onPress: () => navigation.navigate(segment.formRoute),
  };
  const emptyState = { ...segment.emptyState, action: addAction };

  return (
    <Screen
      title="People"
      subtitle={orgName}
      variant="root"
      isScrollable={false}
      actions={
        <>
          {hasPermission(role, 'organisation:manage') && (
            <IconButton
              icon="office-building-cog-outline"
              label="Organisation"
              onPress={() => navigation.navigate('OrganisationForm')}
            />
          )}
          {hasPermission(role, 'people:import') && (
            <IconButton
              icon="file-import-outline"
              label="Import people"
              onPress={() => navigation.navigate('PeopleImport')}
            />
          )}
          <IconButton icon="plus" variant="filled" {...addAction} />
        </>
      }
    >
      <View style={styles.segments}>
        <SegmentedControl<string>
          label="List"
          options={segments}
          value={segment.value}
          onChange={setSelectedValue}
        />
      </View>
      {segment.value === 'people' && (
        <SearchableList
          store={peopleListStore}
          emptyState={emptyState}
          renderItem={(person) => <PersonRow person={person} />}
        />
      )}
      {segment.value === 'pins' && (
        <SearchableList
          store={pinListStore}
          emptyState={emptyState}
          renderItem={(pin) => <PinRow key={pin.id} pin={pin} onRevoke={revokePin} />}
        />
      )}
      {segment.value === 'guests' && (
        <SearchableList
          store={guestInviteListStore}
          emptyState={emptyState}
          renderItem={(invite) => <GuestInviteRow key={invite.id} invite={invite} />}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  segments: { paddingHorizontal: spacing.lg, paddingBottom: spacing.sm },
});
