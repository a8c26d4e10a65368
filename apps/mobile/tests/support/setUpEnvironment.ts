import { configure } from '@testing-library/react-native';
import WebSocket from 'ws';

globalThis.WebSocket = WebSocket;

configure({ asyncUtilTimeout: 20_000 });

// Responses of the real server arrive at any time, so updates outside act() are expected.
beforeAll(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

// Jest has no layout, so FlashList gets a fixed viewport and row size.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));

// The sheet's own scroll view needs a native view handle.
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...jest.requireActual('@gorhom/bottom-sheet'),
  BottomSheetScrollView: jest.requireActual('react-native').ScrollView,
}));
