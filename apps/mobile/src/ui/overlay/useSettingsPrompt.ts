import { useDeviceServices } from '@/device';

import { useConfirmation } from './ConfirmationSheet';

/** Returns a function that explains a denied permission and offers the system's Settings. */
export function useSettingsPrompt(): (title: string, message: string) => void {
  const { links } = useDeviceServices();
  const requestConfirmation = useConfirmation();
  return (title, message) =>
    requestConfirmation({
      title,
      message,
      confirmLabel: 'Open Settings',
      cancelLabel: 'Not now',
      onConfirm: () => void links.openSettings(),
    });
}
