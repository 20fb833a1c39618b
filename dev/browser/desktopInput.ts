import { t } from '../../src/i18n';

const MIN_DRAG_DISTANCE_PX = 10;

function isHorizontalScroller(target: EventTarget): target is Element {
  return (
    target instanceof Element &&
    target.scrollWidth > target.clientWidth &&
    getComputedStyle(target).overflowX === 'auto'
  );
}

/** Makes a horizontal mouse drag act as a swipe: it scrolls a row of chips, and presses nothing. */
function emulateSwipes(): void {
  let dragStartX = 0;
  document.addEventListener('mousedown', (event) => (dragStartX = event.clientX), true);
  document.addEventListener('mousemove', (event) => {
    if (event.buttons !== 1) return;
    event.composedPath().find(isHorizontalScroller)?.scrollBy(-event.movementX, 0);
  });
  document.addEventListener(
    'click',
    (event) => {
      // `detail` is 0 for a click from the keyboard or a script, which has no position.
      const isDrag =
        event.detail > 0 && Math.abs(event.clientX - dragStartX) > MIN_DRAG_DISTANCE_PX;
      if (isDrag) event.stopPropagation();
    },
    true,
  );
}

/** Enter sends the composer's text, and Shift+Enter adds a line. */
function sendMessagesOnEnter(): void {
  document.addEventListener(
    'keydown',
    (event) => {
      const isInComposer = document.activeElement?.ariaLabel === t('chat.composer.label');
      if (!isInComposer || event.key !== 'Enter' || event.shiftKey || event.isComposing) return;
      event.preventDefault();
      document.querySelector<HTMLElement>(`[aria-label="${t('chat.composer.send')}"]`)?.click();
    },
    true,
  );
}

/** Lets a mouse and a hardware keyboard operate the preview's touch interface. */
export function installDesktopInput(): void {
  emulateSwipes();
  sendMessagesOnEnter();
}
