export { EditBusinessScreen } from './screens/EditBusinessScreen';
export { NewBusinessScreen } from './screens/NewBusinessScreen';
