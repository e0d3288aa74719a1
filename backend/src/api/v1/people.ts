import { organisationEndpoints } from '@foyer/contract/organisations';
import { peopleEndpoints } from '@foyer/contract/people';
import { getOrganisation, updateOrganisation } from '../../services/organisations';
import { createPerson, updatePerson } from '../../services/people/editing';
import { getPerson, listPeople } from '../../services/people/queries';
import { removePerson } from '../../services/people/removal';
import { defineRoute, type Route } from '../route';

export const peopleRoutes: Route[] = [
  defineRoute(peopleEndpoints.listPeople, ({ context, auth, query }) =>
    listPeople(context, auth, query),
  ),
  defineRoute(peopleEndpoints.createPerson, ({ context, auth, body }) =>
    createPerson(context, auth, body),
  ),
  defineRoute(peopleEndpoints.getPerson, ({ context, auth, params }) =>
    getPerson(context, auth, params.personId),
  ),
  defineRoute(peopleEndpoints.updatePerson, ({ context, auth, params, body }) =>
    updatePerson(context, auth, params.personId, body),
  ),
  defineRoute(peopleEndpoints.removePerson, ({ context, auth, params }) =>
    removePerson(context, auth, params.personId),
  ),
  defineRoute(organisationEndpoints.getOrganisation, ({ auth, params }) =>
    getOrganisation(auth, params.orgId),
  ),
  defineRoute(organisationEndpoints.updateOrganisation, ({ context, auth, params, body }) =>
    updateOrganisation(context, auth, params.orgId, body),
  ),
];
