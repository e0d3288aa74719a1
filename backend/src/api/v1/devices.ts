import { deviceHistoryEndpoints } from '@foyer/contract/deviceHistory';
import { deviceEndpoints } from '@foyer/contract/devices';
import { getController, listControllers } from '../../services/devices/controllers';
import { runControllerTest } from '../../services/devices/controllerTest';
import {
  listDeviceEvents,
  listTestReports,
  requireTestReport,
  serializeTestReport,
} from '../../services/devices/history';
import { claimController, releaseController } from '../../services/devices/ownership';
import { resendTestReport } from '../../services/devices/reportMail';
import { defineRoute, type Route } from '../route';

export const deviceRoutes: Route[] = [
  defineRoute(deviceEndpoints.listControllers, ({ context, auth, query }) =>
    listControllers(context, auth, query),
  ),
  defineRoute(deviceEndpoints.claimController, ({ context, auth, body }) =>
    claimController(context, auth, body),
  ),
  defineRoute(deviceEndpoints.getController, ({ context, auth, params }) =>
    getController(context, auth, params.controllerId),
  ),
  defineRoute(deviceEndpoints.releaseController, ({ context, auth, params }) =>
    releaseController(context, auth, params.controllerId),
  ),
  defineRoute(deviceHistoryEndpoints.listDeviceEvents, ({ auth, params, query }) =>
    listDeviceEvents(auth, params.controllerId, query),
  ),
  defineRoute(deviceHistoryEndpoints.runControllerTest, ({ context, auth, params, body }) =>
    runControllerTest(context, auth, params.controllerId, body).then(serializeTestReport),
  ),
  defineRoute(deviceHistoryEndpoints.listTestReports, ({ auth, params, query }) =>
    listTestReports(auth, params.controllerId, query),
  ),
  defineRoute(deviceHistoryEndpoints.getTestReport, ({ auth, params }) =>
    requireTestReport(auth, params).then(serializeTestReport),
  ),
  defineRoute(deviceHistoryEndpoints.resendTestReport, ({ context, auth, params }) =>
    resendTestReport(context, auth, params).then(serializeTestReport),
  ),
];
