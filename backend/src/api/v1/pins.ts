import { pinEndpoints } from '@foyer/contract/pins';
import { createPin, suggestPinCode } from '../../services/pins/creation';
import { listPins, listVisitorPins } from '../../services/pins/queries';
import { revokePin, revokeVisitorPin } from '../../services/pins/revocation';
import { createVisitorPin } from '../../services/pins/visitorPins';
import { defineRoute, type Route } from '../route';

export const pinRoutes: Route[] = [
  defineRoute(pinEndpoints.listPins, ({ context, auth, query }) => listPins(context, auth, query)),
  defineRoute(pinEndpoints.suggestPinCode, ({ auth, body }) => suggestPinCode(auth, body.orgId)),
  defineRoute(pinEndpoints.createPin, ({ context, auth, body }) => createPin(context, auth, body)),
  defineRoute(pinEndpoints.revokePin, ({ context, auth, params }) =>
    revokePin(context, auth, params.pinId),
  ),
  defineRoute(pinEndpoints.listVisitorPins, ({ context, auth, query }) =>
    listVisitorPins(context, auth, query),
  ),
  defineRoute(pinEndpoints.createVisitorPin, ({ context, auth, body }) =>
    createVisitorPin(context, auth, body),
  ),
  defineRoute(pinEndpoints.revokeVisitorPin, ({ context, auth, params }) =>
    revokeVisitorPin(context, auth, params.pinId),
  ),
];
