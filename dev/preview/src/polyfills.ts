import { BackHandler, Dimensions, TextInput } from 'react-native';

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

// react-native-web resets fontScale to 1 on each resize. Screenshots of large text set another.
function applySimulatedFontScale(): void {
  if ('simulatedFontScale' in window)
    Dimensions.get('window').fontScale = Number(window.simulatedFontScale);
}
applySimulatedFontScale();
Dimensions.addEventListener('change', applySimulatedFontScale);
