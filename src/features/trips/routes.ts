import { TripDetailScreen } from './screens/TripDetailScreen';
import { TripFormScreen } from './screens/TripFormScreen';
import { TripsScreen } from './screens/TripsScreen';

export type TripsParamList = {
  Trips: undefined;
  TripDetail: { tripId: string };
  /** A new trip starts with the transaction `transactionId`. */
  TripForm: { tripId?: string; transactionId?: string } | undefined;
};

export const tripsScreens = { Trips: TripsScreen, TripDetail: TripDetailScreen, TripForm: TripFormScreen };
