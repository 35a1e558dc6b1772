/** A pointer that moves further than this many pixels is dragging. */
const TOUCH_SLOP = 16;

const INPUT_CSS = `
  /* Gesture Handler disables touch scrolling over its views. These take only horizontal drags. */
  :is([data-testid="calendar"], [data-testid="chart"]) *,
  [data-testid="chart"],
  [data-testid="swipe-to-delete"],
  [data-testid="swipe-to-delete"] * { touch-action: pan-y !important; }`;

/** A phone's screen reader scrolls a view without focusing it. A browser's keyboard needs a tab stop. */
const TAB_INDEX_BY_SELECTOR = {
  ':is([data-testid="screen-content"], [data-testid="modal-content"]):not([tabindex])': 0,
  // react-native-web's Pressable ignores `focusable={false}`.
  '[aria-hidden="true"][tabindex="0"]': -1,
};

function maintainTabStops(): void {
  new MutationObserver(() => {
    for (const [selector, tabIndex] of Object.entries(TAB_INDEX_BY_SELECTOR)) {
      for (const element of document.querySelectorAll<HTMLElement>(selector))
        element.tabIndex = tabIndex;
    }
  }).observe(document.body, { childList: true, subtree: true });
}

/** On a phone a gesture cancels the press under it. A browser still sends the click. */
function cancelClicksAfterDrags(): void {
  let start = { x: 0, y: 0 };
  addEventListener("pointerdown", ({ x, y }) => (start = { x, y }), true);
  addEventListener(
    "click",
    (event) => {
      const distance = Math.hypot(event.x - start.x, event.y - start.y);
      // `detail` is 0 for a click by keyboard or script.
      if (event.detail > 0 && distance > TOUCH_SLOP) event.stopPropagation();
    },
    true,
  );
}

/** Escape stands in for Android's back button. A stand-in's own modal handles the key itself. */
function dismissSheetOnEscape(): void {
  addEventListener(
    "keyup",
    ({ key }) => {
      if (key !== "Escape") return;
      const modals = document.querySelectorAll(
        '[aria-modal]:not([aria-hidden="true"] *)',
      );
      modals[modals.length - 1]
        ?.querySelector<HTMLElement>('[data-testid="backdrop"]')
        ?.click();
    },
    true,
  );
}

export function simulatePhoneInput(): void {
  const style = document.createElement("style");
  style.textContent = INPUT_CSS;
  document.head.append(style);
  cancelClicksAfterDrags();
  dismissSheetOnEscape();
  maintainTabStops();
}
