export { CityField } from './components/CityField';
export { useCity, useCurrentCity, useSetCurrentCity } from './hooks';
export { CityPickerScreen } from './screens/CityPickerScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
