import type { Membership } from '@foyer/contract/account';
import { hasPermission } from '@foyer/contract/roles';
import type { Building, BuildingGroup, EntranceGroup, Site } from '@foyer/contract/sites';
import type { Unit } from '@foyer/contract/units';
import type { ReactNode } from 'react';
import { BuildingFormScreen } from '../../screens/BuildingFormScreen';
import { BuildingGroupFormScreen } from '../../screens/BuildingGroupFormScreen';
import { EntranceGroupFormScreen } from '../../screens/EntranceGroupFormScreen';
import { SiteFormScreen } from '../../screens/SiteFormScreen';
import { UnitFormScreen } from '../../screens/UnitFormScreen';
import { UnitsScreen } from '../../screens/UnitsScreen';
import { Stack } from '../stack';

export type SiteParamList = {
  BuildingGroupForm: { group?: BuildingGroup };
  SiteForm: { site?: Site };
  BuildingForm: { siteId: string; building?: Building };
  EntranceGroupForm: { siteId: string; group?: EntranceGroup };
  Units: { building: Building };
  UnitForm: { buildingId: string; unit?: Unit };
};

export function renderSiteRoutes({ role }: Membership): ReactNode {
  return (
    <>
      {hasPermission(role, 'sites:read') && <Stack.Screen name="Units" component={UnitsScreen} />}
      {hasPermission(role, 'sites:manage') && (
        <>
          <Stack.Screen name="BuildingGroupForm" component={BuildingGroupFormScreen} />
          <Stack.Screen name="SiteForm" component={SiteFormScreen} />
          <Stack.Screen name="BuildingForm" component={BuildingFormScreen} />
          <Stack.Screen name="EntranceGroupForm" component={EntranceGroupFormScreen} />
          <Stack.Screen name="UnitForm" component={UnitFormScreen} />
        </>
      )}
    </>
  );
}
