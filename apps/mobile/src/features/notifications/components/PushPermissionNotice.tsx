import type { ReactNode } from 'react';

import { useDeviceServices } from '@/device';
import { Button, Notice } from '@/ui';

import { usePushPermission, useRequestPushPermission } from '../pushPermission';

/** Renders nothing while push is permitted. */
export function PushPermissionNotice(): ReactNode {
  const { links } = useDeviceServices();
  const permission = usePushPermission();
  const requestPermission = useRequestPushPermission();
  if (permission === undefined || permission === 'granted') return null;

  const isDenied = permission === 'denied';
  return (
    <Notice
      icon="notifications-off"
      title="Push is off on this phone"
      message="Turn it on to hear about offers and messages as they arrive."
    >
      <Button
        size="small"
        label={isDenied ? 'Open Settings' : 'Turn on push'}
        onPress={isDenied ? () => void links.openSettings() : requestPermission}
        className="mt-2 self-start"
      />
    </Notice>
  );
}
