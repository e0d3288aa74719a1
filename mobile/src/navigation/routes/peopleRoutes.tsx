export type PeopleParamList = { VisitorPins: undefined; OrganisationForm: undefined };

export const peopleRoutes = <></>;
