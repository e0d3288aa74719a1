import {
  controllerAuthSchema,
  controllerReports,
  type ReportName,
} from '@foyer/contract/controllerProtocol';
import type { Socket } from 'socket.io';
import type { AppContext } from '../context';
import {
  authenticateController,
  recordDisconnect,
  type ControllerConnection,
} from '../services/controllers/connections';
import { callReportHandlers } from './reports/callReports';
import { deviceReportHandlers } from './reports/deviceReports';
import { keypadReportHandlers } from './reports/keypadReports';
import type { ReportHandlers } from './reports/types';
import { authenticateHandshakes, registerSocketRequest } from './socketRequests';

const reportHandlers: ReportHandlers = {
  ...deviceReportHandlers,
  ...callReportHandlers,
  ...keypadReportHandlers,
};

function registerReport<Name extends ReportName>(
  context: AppContext,
  socket: Socket,
  connection: ControllerConnection,
  name: Name,
): void {
  const handleReport = reportHandlers[name];
  if (!handleReport) return;
  registerSocketRequest(context, socket, name, controllerReports[name], (payload) =>
    handleReport(context, connection, payload),
  );
}

export function registerControllerNamespace(context: AppContext): void {
  const { namespace } = context.realtime.controllers;

  authenticateHandshakes(context, namespace, async (handshakeAuth) => {
    const credentials = controllerAuthSchema.safeParse(handshakeAuth).data;
    return credentials ? authenticateController(credentials.serial, credentials.secret) : null;
  });

  namespace.on('connection', (socket) => {
    const connection: ControllerConnection = { ...socket.data, connectionId: socket.id };
    for (const name of Object.keys(controllerReports) as ReportName[])
      registerReport(context, socket, connection, name);
    socket.on('disconnect', () => {
      context.backgroundTasks.trackTask('recordDisconnect', recordDisconnect(context, connection));
    });
  });
}
