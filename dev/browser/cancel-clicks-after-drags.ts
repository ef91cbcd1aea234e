const MAX_CLICK_DISTANCE = 10;

/** A phone cancels a press once a swipe begins. A browser still clicks where the mouse is released. */
export function cancelClicksAfterDrags(): void {
  let pointerDownEvent: PointerEvent | undefined;

  window.addEventListener('pointerdown', (event) => (pointerDownEvent = event), { capture: true });
  window.addEventListener(
    'click',
    (event) => {
      const isKeyboardClick = event.detail === 0;
      if (isKeyboardClick || !pointerDownEvent) return;
      const distance = Math.hypot(
        event.clientX - pointerDownEvent.clientX,
        event.clientY - pointerDownEvent.clientY,
      );
      if (distance > MAX_CLICK_DISTANCE) event.stopPropagation();
    },
    { capture: true },
  );
}
