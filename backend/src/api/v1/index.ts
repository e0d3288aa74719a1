import type { Route } from '../route';
import { accountRoutes } from './account';
import { authRoutes } from './auth';
import { callRoutes } from './calls';
import { cameraRoutes } from './cameras';
import { deviceRoutes } from './devices';
import { entranceRoutes } from './entrances';
import { guestInviteRoutes } from './guestInvites';
import { logRoutes } from './logs';
import { mediaRoutes } from './media';
import { peopleRoutes } from './people';
import { peopleImportRoutes } from './peopleImport';
import { pinRoutes } from './pins';
import { pushRoutes } from './push';
import { siteRoutes } from './sites';

export const routes: Route[] = [
  ...accountRoutes,
  ...authRoutes,
  ...callRoutes,
  ...cameraRoutes,
  ...deviceRoutes,
  ...entranceRoutes,
  ...guestInviteRoutes,
  ...logRoutes,
  ...mediaRoutes,
  ...peopleRoutes,
  ...peopleImportRoutes,
  ...pinRoutes,
  ...pushRoutes,
  ...siteRoutes,
];
