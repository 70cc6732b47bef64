export { TripSection } from './components/TripSection';
export { tripsScreens, type TripsParamList } from './routes';
