export { BillRow } from './components/BillList';
export { homeScreens, type HomeParamList } from './routes';
export { HomeScreen } from './screens/HomeScreen';
export { openRoute, type StackRoute } from './stackRoute';
