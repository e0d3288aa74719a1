import { MAX_IMPORT_ROWS } from '@foyer/contract/peopleImport';
import type { ReactNode } from 'react';
import { formatCount } from '../../utils/text';
import { AppText } from '../ui/AppText';
import { ListItem } from '../ui/ListItem';
import { Section } from '../ui/Section';

export function ImportInstructions(): ReactNode {
  return (
    <>
      <AppText color="neutral">
        Save your spreadsheet as “CSV UTF-8”, with one person to a row and at most{' '}
        {formatCount(MAX_IMPORT_ROWS, 'row')}. You will see every change before it is made.
      </AppText>
      <Section title="Columns">
        <ListItem
          icon="account-outline"
          title="Name, Email"
          caption="Required. New people become residents."
        />
        <ListItem
          icon="office-building-outline"
          title="Building, Unit"
          caption="Add the building in Sites first. Missing units are created."
        />
        <ListItem
          icon="door"
          title="Entrance group"
          caption="The doors they can open and be rung from. Add it in Sites first."
        />
        <ListItem
          icon="calendar-range"
          title="Move-in date, Move-out date"
          caption="Optional, such as 2027-03-25."
        />
      </Section>
    </>
  );
}
