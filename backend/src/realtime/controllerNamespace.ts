import {
  controllerAuthSchema,
  controllerReports,
  type ReportName,
} from '@foyer/contract/controllerProtocol';
import type { Socket } from 'socket.io';
import type { AppContext } from '../context';
import { CONTROLLER_REPORT_LIMIT } from '../core/limits';
import {
  authenticateController,
  recordDisconnect,
  type ControllerConnection,
} from '../services/controllers/connections';
import { callReportHandlers } from './reports/callReports';
import { deviceReportHandlers } from './reports/deviceReports';
import { keypadReportHandlers } from './reports/keypadReports';
import type { ReportHandlers } from './reports/types';
import { authenticateHandshakes, serveSocketRequests } from './socketRequests';

const reportHandlers: ReportHandlers = {
  ...deviceReportHandlers,
  ...callReportHandlers,
  ...keypadReportHandlers,
};

function getConnection(socket: Socket): ControllerConnection {
  return { ...socket.data, connectionId: socket.id };
}

export function registerControllerNamespace(context: AppContext): void {
  const { namespace } = context.realtime.controllers;

  authenticateHandshakes(context, namespace, async (handshakeAuth) => {
    const credentials = controllerAuthSchema.safeParse(handshakeAuth).data;
    return credentials ? authenticateController(credentials.serial, credentials.secret) : null;
  });

  serveSocketRequests<ReportName>(context, namespace, {
    requests: controllerReports,
    rateLimit: CONTROLLER_REPORT_LIMIT,
    getRateLimitKey: (socket) => socket.data.controllerId,
    handleRequest: async (socket, name, payload) =>
      reportHandlers[name]?.(context, getConnection(socket), payload),
  });

  namespace.on('connection', (socket) => {
    socket.on('disconnect', () => {
      const task = recordDisconnect(context, getConnection(socket));
      context.backgroundTasks.trackTask('recordDisconnect', task);
    });
  });
}
