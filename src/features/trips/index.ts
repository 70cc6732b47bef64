export { TripSection } from './components/TripSection';
export { TripSpendingOffer } from './components/TripSpendingOffer';
export { tripsScreens, type TripsParamList } from './routes';
