import { useEffect } from 'react';

import { useDeviceServices } from '@/device';

/** Has the screen reader speak each new `text`. On a phone, role="alert" announces nothing. */
export function useAnnouncement(text: string | undefined): void {
  const { screenReader } = useDeviceServices();
  useEffect(() => {
    if (text) screenReader.announceText(text);
  }, [screenReader, text]);
}
