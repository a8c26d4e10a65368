import type { Coordinates, LocationPrecision } from '@townlane/contract';
import { Platform } from 'react-native';

import { showToast } from '@/lib';

import { useDeviceServices } from './DeviceServicesContext';

interface Destination extends Coordinates {
  locationPrecision: LocationPrecision;
  address: string;
  cityName: string;
}

interface ExternalApps {
  callPhone: (phone: string) => void;
  composeEmail: (address: string) => void;
  openDirections: (destination: Destination) => void;
  openWebsite: (url: string) => void;
}

function buildDirectionsUrl(destination: Destination): string {
  const point = `${destination.lat},${destination.lng}`;
  // An approximate pin would lead to the wrong door, so the maps app looks the address up.
  const query =
    destination.locationPrecision === 'address'
      ? point
      : encodeURIComponent(`${destination.address}, ${destination.cityName}`);
  return Platform.OS === 'android'
    ? `geo:${point}?q=${query}`
    : `https://maps.apple.com/?daddr=${query}`;
}

/** Opens the phone's own dialer, mail app, maps app or browser, and says so when it has none. */
export function useExternalApps(): ExternalApps {
  const { links } = useDeviceServices();

  function openUrl(url: string, failureMessage: string): void {
    links.openUrl(url).catch(() => showToast('error', failureMessage));
  }

  return {
    callPhone: (phone) => openUrl(`tel:${phone}`, `This device can’t call ${phone}.`),
    composeEmail: (address) =>
      openUrl(`mailto:${address}`, `Write to ${address} from any mail app.`),
    openDirections: (destination) =>
      openUrl(buildDirectionsUrl(destination), 'Install a maps app to get directions.'),
    openWebsite: (url) => openUrl(url, 'We couldn’t open that website.'),
  };
}
