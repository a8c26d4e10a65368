export { CityField } from './components/CityField';
export { DistrictField } from './components/DistrictField';
export { useCity, useCurrentCity, useDistrictSearch, useSetCurrentCity } from './hooks';
export { CityPickerScreen } from './screens/CityPickerScreen';
export { WelcomeScreen } from './screens/WelcomeScreen';
