import { version } from '@townlane/mobile/package.json';

import type { DeviceServices } from '@/device';

import { createDataUriFileService } from '../../device/createDataUriFileService';
import { FakePushService } from '../../device/FakePushService';
import { browserConnectivity } from './browserConnectivity';
import { BrowserDateTimePicker } from './BrowserDateTimePicker';
import { browserImagePicker } from './browserImagePicker';
import { browserLocation } from './browserLocation';
import { browserSharing } from './browserSharing';
import { createBrowserStore } from './createBrowserStore';
import { PreviewMapView } from './map/PreviewMapView';
import { PreviewPinMap } from './map/PreviewPinMap';
import { PreviewStaticMap } from './map/PreviewStaticMap';
import { SimulatedInsets } from './SimulatedInsets';

export function createPreviewServices(): DeviceServices {
  return {
    // End-to-end tests store the address of their own server.
    apiUrl:
      localStorage.getItem('apiUrl') ?? process.env.EXPO_PUBLIC_API_URL ?? 'http://localhost:3000',
    appVersion: version,
    storage: {
      preferences: createBrowserStore('preferences'),
      cache: createBrowserStore('cache'),
      drafts: createBrowserStore('drafts'),
      messageQueue: createBrowserStore('messageQueue'),
      secure: createBrowserStore('secure'),
    },
    connectivity: browserConnectivity,
    location: browserLocation,
    imagePicker: browserImagePicker,
    files: createDataUriFileService(createBrowserStore('files')),
    sharing: browserSharing,
    links: {
      openUrl: async (url) => void window.open(url, '_blank', 'noopener'),
      openSettings: async () =>
        window.alert('Change this permission in the browser’s site settings.'),
    },
    haptics: { playSelection() {}, playSuccess() {} },
    screenReader: { announceText() {}, moveFocus() {} },
    crashReporter: { captureError: (error) => console.error(error) },
    push: new FakePushService({ platform: 'ios', token: crypto.randomUUID() }),
    generateUuid: () => crypto.randomUUID(),
    DateTimePicker: BrowserDateTimePicker,
    maps: { MapView: PreviewMapView, StaticMap: PreviewStaticMap, PinMap: PreviewPinMap },
    RootWrapper: SimulatedInsets,
  };
}
