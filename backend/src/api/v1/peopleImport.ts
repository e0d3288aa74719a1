import { peopleImportEndpoints } from '@foyer/contract/peopleImport';
import { applyPeopleImport, previewPeopleImport } from '../../services/peopleImport/peopleImport';
import { defineRoute, type Route } from '../route';

export const peopleImportRoutes: Route[] = [
  defineRoute(peopleImportEndpoints.previewPeopleImport, ({ context, auth, body }) =>
    previewPeopleImport(context, auth, body),
  ),
  defineRoute(peopleImportEndpoints.applyPeopleImport, ({ context, auth, body }) =>
    applyPeopleImport(context, auth, body),
  ),
];
