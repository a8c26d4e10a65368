export { BusinessScreen } from './screens/BusinessScreen';
