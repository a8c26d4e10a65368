import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';

import type { DeviceServices } from '@/device';

import { createConnectivityService } from './createConnectivityService';
import { createCrashReporter } from './createCrashReporter';
import { createPushService } from './createPushService';
import { AndroidDateTimePicker } from './dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './dateTimePicker/IosDateTimePicker';
import { fileService } from './fileService';
import { hapticsService } from './hapticsService';
import { imagePickerService } from './imagePickerService';
import { linkService } from './linkService';
import { locationService } from './locationService';
import { createMapComponents } from './map/createMapComponents';
import { NativeAppearance } from './NativeAppearance';
import { readSettings } from './readSettings';
import { screenReaderService } from './screenReaderService';
import { sharingService } from './sharingService';
import { createDeviceStorage } from './storage/createDeviceStorage';

export function createNativeServices(): DeviceServices {
  const { apiUrl, appVersion, mapboxAccessToken, sentryDsn } = readSettings();
  const crashReporter = createCrashReporter(sentryDsn);
  return {
    apiUrl,
    appVersion,
    storage: createDeviceStorage(crashReporter),
    connectivity: createConnectivityService(apiUrl),
    location: locationService,
    imagePicker: imagePickerService,
    files: fileService,
    sharing: sharingService,
    links: linkService,
    haptics: hapticsService,
    screenReader: screenReaderService,
    crashReporter,
    push: createPushService(),
    generateUuid: randomUUID,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    maps: createMapComponents(mapboxAccessToken),
    RootWrapper: NativeAppearance,
  };
}
