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

// On a phone a swipe cancels the press under it; a browser still sends a click after a mouse drag.
const MAX_CLICK_DISTANCE = 24;
let pointerDownPosition = { x: 0, y: 0 };
window.addEventListener('pointerdown', ({ x, y }) => (pointerDownPosition = { x, y }), true);
window.addEventListener(
  'click',
  (event) => {
    const distance = Math.hypot(event.x - pointerDownPosition.x, event.y - pointerDownPosition.y);
    const isFromPointer = event.detail > 0;
    if (isFromPointer && distance > MAX_CLICK_DISTANCE) event.stopPropagation();
  },
  true,
);
