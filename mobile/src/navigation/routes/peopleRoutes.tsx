import type { Membership } from '@foyer/contract/account';
import { hasPermission } from '@foyer/contract/roles';
import type { ReactNode } from 'react';
import { GuestInviteFormScreen } from '../../screens/GuestInviteFormScreen';
import { OrganisationFormScreen } from '../../screens/OrganisationFormScreen';
import { PeopleImportScreen } from '../../screens/PeopleImportScreen';
import { PersonFormScreen } from '../../screens/PersonFormScreen';
import { PinFormScreen } from '../../screens/PinFormScreen';
import { VisitorPinFormScreen } from '../../screens/VisitorPinFormScreen';
import { VisitorPinsScreen } from '../../screens/VisitorPinsScreen';
import { Stack } from '../stack';

export type PeopleParamList = {
  PersonForm: { personId: string } | undefined;
  PeopleImport: undefined;
  PinForm: undefined;
  GuestInviteForm: { inviteId: string } | undefined;
  VisitorPins: undefined;
  VisitorPinForm: undefined;
  OrganisationForm: undefined;
};

export function renderPeopleRoutes({ role, visitorPinsEnabled }: Membership): ReactNode {
  return (
    <>
      {hasPermission(role, 'people:manage') && (
        <Stack.Screen name="PersonForm" component={PersonFormScreen} />
      )}
      {hasPermission(role, 'people:import') && (
        <Stack.Screen name="PeopleImport" component={PeopleImportScreen} />
      )}
      {hasPermission(role, 'pins:manage') && (
        <Stack.Screen name="PinForm" component={PinFormScreen} />
      )}
      {hasPermission(role, 'guests:manage') && (
        <Stack.Screen name="GuestInviteForm" component={GuestInviteFormScreen} />
      )}
      {hasPermission(role, 'organisation:manage') && (
        <Stack.Screen name="OrganisationForm" component={OrganisationFormScreen} />
      )}
      {visitorPinsEnabled && hasPermission(role, 'visitorPins:issue') && (
        <>
          <Stack.Screen name="VisitorPins" component={VisitorPinsScreen} />
          <Stack.Screen name="VisitorPinForm" component={VisitorPinFormScreen} />
        </>
      )}
    </>
  );
}
