export type DeviceParamList = { DeviceDetail: { controllerId: string } };

export const deviceRoutes = <></>;
