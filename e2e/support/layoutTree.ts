/** A DOM element's layout inputs, and the frame that the browser gave it. */
export interface LayoutNode {
  label: string;
  /** Computed values, which keep `auto` and percentages, by CSS property. */
  style: Record<string, string>;
  /** In the coordinates of the parent's content, before scrolling. */
  frame: { left: number; top: number; width: number; height: number };
  /** For a text or an input, its width without wrapping. */
  intrinsicWidth?: number;
  children: LayoutNode[];
}

/** Runs in the page, so it can use nothing declared outside it. Returns the app's and each modal's tree. */
export function readLayoutTrees(properties: string[]): LayoutNode[] {
  const LEAF_SELECTOR = "[dir=auto], input, textarea";
  const elementsByNode = new Map<LayoutNode, HTMLElement>();

  function readNodes(element: HTMLElement): LayoutNode[] {
    const styleMap = element.computedStyleMap();
    const display = String(styleMap.get("display"));
    if (display === "none") return [];
    const children = element.matches(`svg, ${LEAF_SELECTOR}`)
      ? []
      : [...element.children].flatMap(readNodes);
    if (display === "contents") return children;
    // expo-image's wrapper exists only in its web implementation.
    if (element.matches("[data-expoimage] > *")) return [];

    const node = {
      label: `${element.closest("[data-testid]")?.dataset.testid}: ${element.ariaLabel ?? element.textContent.slice(0, 40)}`,
      style: Object.fromEntries(
        properties.map((property) => [
          property,
          String(styleMap.get(property)),
        ]),
      ),
      children,
    } as LayoutNode;
    elementsByNode.set(node, element);
    return [node];
  }

  function withCssRule<Result>(rule: string, read: () => Result): Result {
    const styleElement = document.createElement("style");
    styleElement.textContent = rule;
    document.head.append(styleElement);
    const result = read();
    styleElement.remove();
    return result;
  }

  function measureIntrinsicWidth(element: HTMLElement): number {
    const clone = element.cloneNode(true) as HTMLElement;
    clone.style.cssText +=
      "position: fixed; width: max-content; min-width: 0; max-width: none; field-sizing: content";
    document.body.append(clone);
    const { width } = clone.getBoundingClientRect();
    clone.remove();
    return width;
  }

  function measureNode(node: LayoutNode, parent: HTMLElement) {
    const element = elementsByNode.get(node);
    const { left, top, width, height } = element.getBoundingClientRect();
    const parentRect = parent.getBoundingClientRect();
    node.frame = {
      left: left - parentRect.left + parent.scrollLeft,
      top: top - parentRect.top + parent.scrollTop,
      width,
      height,
    };
    if (element.matches(LEAF_SELECTOR))
      node.intrinsicWidth = measureIntrinsicWidth(element);
    for (const child of node.children) measureNode(child, element);
  }

  // A text's `flexShrink` defaults to 0 on a phone, and to 1 in CSS.
  const roots = withCssRule("* { flex-shrink: 0 }", () =>
    [
      ...document.querySelectorAll("#root > :first-child, [aria-modal]"),
    ].flatMap(readNodes),
  );
  // A phone holds a sticky header in place with a transform, outside of layout.
  for (const element of elementsByNode.values()) {
    element.toggleAttribute(
      "data-sticky",
      getComputedStyle(element).position === "sticky",
    );
  }
  withCssRule(
    "* { transform: none !important } [data-sticky] { position: relative !important }",
    () => {
      for (const root of roots) measureNode(root, elementsByNode.get(root));
    },
  );
  return roots;
}
