import type { Page } from "@playwright/test";

declare global {
  interface Window {
    textObserver?: MutationObserver;
  }
}

/** Runs in the page, so it can use nothing declared outside it. */
function applyFontScale(fontScale: number) {
  function getMaxFontScale(element: HTMLElement): number {
    const fiberKey = Object.keys(element).find((key) =>
      key.startsWith("__reactFiber"),
    );
    let fiber = element[fiberKey];
    while (fiber && !fiber.memoizedProps?.maxFontSizeMultiplier)
      fiber = fiber.return;
    if (!fiber) return Infinity;
    // Either of React's two fibers can be the current one. A larger scale only lowers a cap.
    return Math.min(
      fiber.memoizedProps.maxFontSizeMultiplier,
      fiber.alternate?.memoizedProps?.maxFontSizeMultiplier ?? Infinity,
    );
  }

  function scaleTexts() {
    const elements = [
      ...document.querySelectorAll<HTMLElement>(
        "[dir=auto], [dir=auto] span, input, textarea",
      ),
    ];
    for (const element of elements) {
      for (const animation of element.getAnimations()) animation.cancel();
    }
    // Children come first, so that an inherited size is read before it is scaled.
    for (const element of elements.reverse()) {
      const scale = Math.min(fontScale, getMaxFontScale(element));
      if (scale === 1) continue;
      const { fontSize, lineHeight } = getComputedStyle(element);
      // An animation overrides the styles without changing those that React manages.
      element.animate(
        {
          fontSize: `calc(${fontSize} * ${scale})`,
          lineHeight:
            lineHeight === "normal"
              ? lineHeight
              : `calc(${lineHeight} * ${scale})`,
        },
        { fill: "forwards" },
      );
    }
  }

  window.textObserver?.disconnect();
  window.standIns.fontScale.set(fontScale);
  scaleTexts();
  if (fontScale === 1) return;

  // The new layout mounts and restyles texts after this function returns.
  window.textObserver = new MutationObserver(scaleTexts);
  window.textObserver.observe(document.body, {
    subtree: true,
    childList: true,
    attributeFilter: ["style", "class"],
  });
}

/**
 * Simulates the system font scale, which a browser lacks. The app chooses its
 * layouts for `fontScale`, and each text grows up to its maxFontSizeMultiplier.
 */
export function setFontScale(page: Page, fontScale: number) {
  return page.evaluate(applyFontScale, fontScale);
}
