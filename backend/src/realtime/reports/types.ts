import type { ReportName, ReportPayload, ReportResponse } from '@foyer/contract/controllerProtocol';
import type { AppContext } from '../../context';
import type { ControllerConnection } from '../../services/controllers/connections';

export type ReportHandlers = {
  [Name in ReportName]?: (
    context: AppContext,
    connection: ControllerConnection,
    payload: ReportPayload<Name>,
  ) => Promise<ReportResponse<Name>>;
};
