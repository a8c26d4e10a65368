import { act } from '@testing-library/react-native';
import { BackHandler } from 'react-native';

const handlers = new Set<() => boolean>();

// The iOS preset's BackHandler does nothing, so both presets record the handlers here.
beforeEach(() => {
  jest.spyOn(BackHandler, 'addEventListener').mockImplementation((_eventName, handler) => {
    handlers.add(handler);
    return { remove: () => void handlers.delete(handler) };
  });
});

/** Calls the handlers as Android does: newest first, until one handles the press. */
export function pressBackButton() {
  return act(async () => void [...handlers].findLast((handler) => handler()));
}
