export type TripsParamList = {
  Trips: undefined;
};

export const tripsScreens = {};
