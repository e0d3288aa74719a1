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

export const peopleRoutes = (
  <>
    <Stack.Screen name="PersonForm" component={PersonFormScreen} />
    <Stack.Screen name="PeopleImport" component={PeopleImportScreen} />
    <Stack.Screen name="PinForm" component={PinFormScreen} />
    <Stack.Screen name="GuestInviteForm" component={GuestInviteFormScreen} />
    <Stack.Screen name="VisitorPins" component={VisitorPinsScreen} />
    <Stack.Screen name="VisitorPinForm" component={VisitorPinFormScreen} />
    <Stack.Screen name="OrganisationForm" component={OrganisationFormScreen} />
  </>
);
