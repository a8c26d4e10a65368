import { BackHandler, TextInput } from 'react-native';

// BottomSheetTextInput calls this on blur, and react-native-web has only its older name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});

// Escape stands in for Android's Back, which calls the newest handler first.
const backHandlers = new Set<() => boolean>();
Object.assign(BackHandler, {
  addEventListener(_eventName: string, handler: () => boolean) {
    backHandlers.add(handler);
    return { remove: () => backHandlers.delete(handler) };
  },
});
document.addEventListener(
  'keydown',
  (event) => {
    if (event.key === 'Escape') [...backHandlers].reverse().some((handler) => handler());
  },
  { capture: true },
);

// A browser scrolls even a clipped view to reveal a focused control; a phone never does.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden')
      target.scrollTo(0, 0);
  },
  { capture: true },
);
