import type { Coordinates } from '@townlane/contract';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { useStore } from 'zustand';

import { showToast } from '@/lib';
import { useRuntime, type Runtime } from '@/runtime';

import { useSettingsPrompt } from '../overlay/useSettingsPrompt';

/** Three decimals, about 100 m, keep query keys stable while the phone lies still. */
function storePosition({ transientStore }: Runtime, position: Coordinates | null): void {
  const devicePosition = position && {
    lat: Number(position.lat.toFixed(3)),
    lng: Number(position.lng.toFixed(3)),
  };
  transientStore.setState({ devicePosition });
}

/** The device's approximate position, or null until the user has allowed it. */
export function useDevicePosition(): Coordinates | null {
  return useStore(useRuntime().transientStore, (state) => state.devicePosition);
}

/** Refreshes the position at launch and on each return to the foreground, without prompting. */
export function useDevicePositionRefresh(): void {
  const runtime = useRuntime();
  useEffect(() => {
    async function refreshPosition(): Promise<void> {
      storePosition(runtime, await runtime.services.location.getPermittedPosition());
    }
    void refreshPosition();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void refreshPosition();
    });
    return () => subscription.remove();
  }, [runtime]);
}

interface PositionRequest {
  isLocating: boolean;
  /** Asks for permission if needed, and explains a failure to the user. */
  requestPosition: (onPosition?: (position: Coordinates) => void) => Promise<void>;
}

/** `onDenied` replaces the sheet that offers Settings. */
export function usePositionRequest(onDenied?: () => void): PositionRequest {
  const runtime = useRuntime();
  const promptForSettings = useSettingsPrompt();
  const [isLocating, setIsLocating] = useState(false);

  async function requestPosition(onPosition?: (position: Coordinates) => void): Promise<void> {
    setIsLocating(true);
    const result = await runtime.services.location.requestPosition();
    setIsLocating(false);

    if (result.status === 'granted') {
      storePosition(runtime, result.position);
      onPosition?.(result.position);
    } else if (result.status === 'unavailable') {
      showToast('error', 'We couldn’t find your location. Check that Location is on.');
    } else if (onDenied) {
      onDenied();
    } else {
      promptForSettings('Location access is off', 'Allow it in Settings to use your location.');
    }
  }

  return { isLocating, requestPosition };
}
