import type { Building, BuildingGroup, EntranceGroup, Site } from '@foyer/contract/sites';
import type { Unit } from '@foyer/contract/units';
import { BuildingFormScreen } from '../../screens/BuildingFormScreen';
import { BuildingGroupFormScreen } from '../../screens/BuildingGroupFormScreen';
import { EntranceFormScreen } from '../../screens/EntranceFormScreen';
import { EntranceGroupFormScreen } from '../../screens/EntranceGroupFormScreen';
import { SiteFormScreen } from '../../screens/SiteFormScreen';
import { UnitFormScreen } from '../../screens/UnitFormScreen';
import { UnitsScreen } from '../../screens/UnitsScreen';
import { Stack } from '../stack';

export type SiteParamList = {
  BuildingGroupForm: { group?: BuildingGroup };
  SiteForm: { site?: Site };
  BuildingForm: { siteId: string; building?: Building };
  EntranceForm: { entranceId: string } | { siteId: string; buildingId: string };
  EntranceGroupForm: { siteId: string; group?: EntranceGroup };
  Units: { building: Building };
  UnitForm: { buildingId: string; unit?: Unit };
};

export const siteRoutes = (
  <>
    <Stack.Screen name="BuildingGroupForm" component={BuildingGroupFormScreen} />
    <Stack.Screen name="SiteForm" component={SiteFormScreen} />
    <Stack.Screen name="BuildingForm" component={BuildingFormScreen} />
    <Stack.Screen name="EntranceForm" component={EntranceFormScreen} />
    <Stack.Screen name="EntranceGroupForm" component={EntranceGroupFormScreen} />
    <Stack.Screen name="Units" component={UnitsScreen} />
    <Stack.Screen name="UnitForm" component={UnitFormScreen} />
  </>
);
