export type SiteParamList = {
  EntranceForm: { entranceId: string } | { siteId: string; buildingId: string };
};

export const siteRoutes = <></>;
