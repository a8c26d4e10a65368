export { BusinessEventsSection } from './components/BusinessEventsSection';
export { UpcomingEventsSection } from './components/UpcomingEventsSection';
export { EditEventScreen, NewEventScreen } from './screens/EventFormScreens';
export { EventScreen } from './screens/EventScreen';
export { EventsScreen } from './screens/EventsScreen';
export { MyEventsScreen } from './screens/MyEventsScreen';
export { OwnerEventsScreen } from './screens/OwnerEventsScreen';
