const MAX_CLICK_DISTANCE = 10;

/**
 * On a phone a drag cancels the press that it started with. A browser still sends a click after a
 * mouse drag if the element moved with the pointer, as a swiped row does; this drops that click.
 */
export function suppressClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  let hasDragged = false;

  function handlePointerDown(event: PointerEvent): void {
    start = { x: event.clientX, y: event.clientY };
    hasDragged = false;
  }

  function handlePointerMove(event: PointerEvent): void {
    if (event.pointerType !== 'mouse' || event.buttons === 0) return;
    hasDragged ||=
      Math.hypot(event.clientX - start.x, event.clientY - start.y) > MAX_CLICK_DISTANCE;
  }

  function handleClick(event: MouseEvent): void {
    // `detail` is 0 for a click from the keyboard.
    if (hasDragged && event.detail > 0) event.stopPropagation();
  }

  window.addEventListener('pointerdown', handlePointerDown, { capture: true });
  window.addEventListener('pointermove', handlePointerMove, { capture: true });
  window.addEventListener('click', handleClick, { capture: true });
}
