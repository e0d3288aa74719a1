export type CallParamList = { CallDetail: { callId: string } };

export const callRoutes = <></>;
