import type { PointerEvent as ReactPointerEvent } from 'react';

import type { Point } from '../../../map/webMercator';

const MIN_DRAG_DISTANCE = 4;

interface DragListeners {
  onMove: (translation: Point) => void;
  onEnd: (translation: Point) => void;
  onTap?: () => void;
}

/** Follows the pointer of `startEvent` until it is released. */
export function trackDrag(
  startEvent: ReactPointerEvent,
  { onMove, onEnd, onTap }: DragListeners,
): void {
  const controller = new AbortController();
  let translation: Point | null = null;

  function handleMove({ clientX, clientY }: PointerEvent): void {
    const x = clientX - startEvent.clientX;
    const y = clientY - startEvent.clientY;
    if (!translation && Math.hypot(x, y) < MIN_DRAG_DISTANCE) return;
    translation = { x, y };
    onMove(translation);
  }

  function handleRelease(): void {
    controller.abort();
    if (translation) onEnd(translation);
    else onTap?.();
  }

  window.addEventListener('pointermove', handleMove, { signal: controller.signal });
  window.addEventListener('pointerup', handleRelease, { signal: controller.signal });
  window.addEventListener('pointercancel', handleRelease, { signal: controller.signal });
}
