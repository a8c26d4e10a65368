import { randomUUID } from 'node:crypto';

import { createDataUriFileService } from '@townlane/dev/device/createDataUriFileService';
import { FakeConnectivityService } from '@townlane/dev/device/FakeConnectivityService';
import { FakeLocationService } from '@townlane/dev/device/FakeLocationService';
import { fakeMaps } from '@townlane/dev/device/fakeMaps';
import { FakePushService } from '@townlane/dev/device/FakePushService';
import { InMemoryKeyValueStore } from '@townlane/dev/device/InMemoryKeyValueStore';
import { TEST_PNG } from '@townlane/dev/testing/factories/uploads';
import { Fragment } from 'react';
import { Platform, TextInput } from 'react-native';

import { backend } from './backend';

/** A test picks a value with `fireEvent.changeText(screen.getByLabelText('Picker value'), …)`. */
function FakeDateTimePicker({ value, onConfirm }) {
  return <TextInput aria-label="Picker value" value={value} onChangeText={onConfirm} />;
}

export function createTestServices() {
  return {
    apiUrl: backend.apiUrl,
    appVersion: '1.2.3',
    storage: {
      preferences: new InMemoryKeyValueStore(),
      cache: new InMemoryKeyValueStore(),
      drafts: new InMemoryKeyValueStore(),
      messageQueue: new InMemoryKeyValueStore(),
      secure: new InMemoryKeyValueStore(),
    },
    connectivity: new FakeConnectivityService(),
    location: new FakeLocationService(),
    imagePicker: {
      pickImages: jest.fn(async () => ({
        status: 'granted',
        uris: [`data:image/png;base64,${TEST_PNG.toString('base64')}`],
      })),
    },
    files: createDataUriFileService(new InMemoryKeyValueStore()),
    sharing: { shareLink: jest.fn(async () => {}), shareJsonFile: jest.fn(async () => {}) },
    links: { openUrl: jest.fn(async () => {}), openSettings: jest.fn(async () => {}) },
    haptics: { playSelection: jest.fn(), playSuccess: jest.fn() },
    screenReader: { announceText: jest.fn(), moveFocus: jest.fn() },
    crashReporter: { captureError: jest.fn() },
    push: new FakePushService({ platform: Platform.OS, token: randomUUID() }),
    generateUuid: randomUUID,
    DateTimePicker: FakeDateTimePicker,
    maps: fakeMaps,
    RootWrapper: Fragment,
  };
}

export type TestServices = ReturnType<typeof createTestServices>;
