import {
  organisationEndpoints,
  type Organisation,
  type OrganisationSettings,
} from '@foyer/contract/organisations';
import { callApi } from './client';

export function getOrganisation(orgId: string): Promise<Organisation> {
  return callApi(organisationEndpoints.getOrganisation, { params: { orgId } });
}

export function updateOrganisation(
  orgId: string,
  body: Partial<OrganisationSettings>,
): Promise<Organisation> {
  return callApi(organisationEndpoints.updateOrganisation, { params: { orgId }, body });
}
