export type LogParamList = { Logs: undefined; Cctv: undefined };

export const logRoutes = <></>;
