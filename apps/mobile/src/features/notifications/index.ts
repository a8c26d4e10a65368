export { NotificationBell } from './components/NotificationBell';
export { usePushPrompt } from './pushPermission';
export { NotificationSettingsScreen } from './screens/NotificationSettingsScreen';
export { NotificationsScreen } from './screens/NotificationsScreen';
export { useNotificationSync } from './useNotificationSync';
