import type { PersonSummary } from '@foyer/contract/people';
import { ROLE_LABELS, type Role } from '@foyer/contract/roles';
import dayjs from 'dayjs';
import type { ReactNode } from 'react';
import { useStackNavigation } from '../../navigation/stack';
import { getServerTime } from '../../utils/serverClock';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { ListItem } from '../ui/ListItem';

export const ROLE_ICONS: Record<Role, IconName> = {
  admin: 'shield-account-outline',
  operator: 'headset',
  engineer: 'wrench-outline',
  resident: 'account-outline',
  guest: 'account-clock-outline',
};

function formatMoveDates({ moveInDate, moveOutDate }: PersonSummary): string | null {
  if (moveInDate && dayjs(moveInDate).isAfter(getServerTime())) {
    return `Move-in ${dayjs(moveInDate).format('D MMM YYYY')}`;
  }
  return moveOutDate && `Move-out ${dayjs(moveOutDate).format('D MMM YYYY')}`;
}

export function PersonRow({ person }: { person: PersonSummary }): ReactNode {
  const navigation = useStackNavigation();
  const summary = [ROLE_LABELS[person.role], ...person.unitNames, formatMoveDates(person)];
  return (
    <Card>
      <ListItem
        icon={ROLE_ICONS[person.role]}
        title={person.name}
        caption={`${summary.filter(Boolean).join(' · ')}\n${person.email}`}
        onPress={() => navigation.navigate('PersonForm', { personId: person.id })}
      />
    </Card>
  );
}
