import { expect, type Page } from "@playwright/test";
import type * as YogaModule from "yoga-layout";
import { readLayoutTrees, type LayoutNode } from "./layoutTree";

type Yoga = typeof YogaModule;

const TOLERANCE_PX = 4;
const EDGES = ["left", "top", "right", "bottom"];
const UNSET_VALUES = ["auto", "none", "normal"];

function toPascalCase(keyword: string) {
  return keyword.replace(/(?:^|-)(.)/g, (_, letter) => letter.toUpperCase());
}

function parseLength(value: string) {
  return value.endsWith("px") ? parseFloat(value) : value;
}

/** By CSS property, a function that applies its value to a Yoga node. */
const STYLE_SETTERS: Record<
  string,
  (node: YogaModule.Node, value: string, yoga: Yoga) => void
> = {
  "flex-direction": (node, value, { FlexDirection }) =>
    node.setFlexDirection(FlexDirection[toPascalCase(value)]),
  "flex-wrap": (node, value, { Wrap }) =>
    node.setFlexWrap(value === "wrap" ? Wrap.Wrap : Wrap.NoWrap),
  "justify-content": (node, value, { Justify }) =>
    node.setJustifyContent(Justify[toPascalCase(value)]),
  "align-items": (node, value, { Align }) =>
    node.setAlignItems(Align[toPascalCase(value)]),
  "align-self": (node, value, { Align }) =>
    node.setAlignSelf(Align[toPascalCase(value)]),
  "align-content": (node, value, { Align }) =>
    node.setAlignContent(Align[toPascalCase(value)]),
  position: (node, value, { PositionType }) =>
    node.setPositionType(
      /absolute|fixed/.test(value)
        ? PositionType.Absolute
        : PositionType.Relative,
    ),
  overflow: (node, value, { Overflow }) =>
    node.setOverflow(
      value.includes("auto") ? Overflow.Scroll : Overflow.Visible,
    ),
  "flex-grow": (node, value) => node.setFlexGrow(Number(value)),
  "flex-shrink": (node, value) => node.setFlexShrink(Number(value)),
  "flex-basis": (node, value) => node.setFlexBasis(parseLength(value)),
  "aspect-ratio": (node, value) => {
    const [width, height] = value.split("/").map(Number);
    node.setAspectRatio(width / height);
  },
  "row-gap": (node, value, { Gutter }) =>
    node.setGap(Gutter.Row, parseLength(value)),
  "column-gap": (node, value, { Gutter }) =>
    node.setGap(Gutter.Column, parseLength(value)),
};
for (const prefix of ["", "min-", "max-"]) {
  for (const property of [`${prefix}width`, `${prefix}height`]) {
    STYLE_SETTERS[property] = (node, value) =>
      node[`set${toPascalCase(property)}`](parseLength(value));
  }
}
for (const edge of EDGES) {
  const methodsByProperty = {
    [edge]: "setPosition",
    [`margin-${edge}`]: "setMargin",
    [`padding-${edge}`]: "setPadding",
    [`border-${edge}-width`]: "setBorder",
  };
  for (const [property, method] of Object.entries(methodsByProperty)) {
    STYLE_SETTERS[property] = (node, value, { Edge }) =>
      node[method](Edge[toPascalCase(edge)], parseLength(value));
  }
}

function createYogaNode(
  yoga: Yoga,
  config: YogaModule.Config,
  { style, frame, intrinsicWidth, children }: LayoutNode,
): YogaModule.Node {
  const node = yoga.default.Node.create(config);
  for (const [property, value] of Object.entries(style)) {
    if (!UNSET_VALUES.includes(value) || property.startsWith("margin"))
      STYLE_SETTERS[property](node, value, yoga);
  }

  if (intrinsicWidth !== undefined) {
    const [left, top, right, bottom] = EDGES.map(
      (edge) =>
        parseFloat(style[`padding-${edge}`]) +
        parseFloat(style[`border-${edge}-width`]),
    );
    // The browser's height is valid at its own width, and another width fails the comparison.
    node.setMeasureFunc((availableWidth) => ({
      width: Math.min(
        intrinsicWidth - left - right,
        Number.isNaN(availableWidth) ? Infinity : availableWidth,
      ),
      height: frame.height - top - bottom,
    }));
  }
  children.forEach((child, index) =>
    node.insertChild(createYogaNode(yoga, config, child), index),
  );
  return node;
}

/** Lists the outermost nodes whose frames differ. */
function findFrameDifferences(
  layoutNode: LayoutNode,
  yogaNode: YogaModule.Node,
): string[] {
  const { label, frame, children } = layoutNode;
  const yogaFrame = yogaNode.getComputedLayout();
  const differences = Object.keys(frame)
    .filter((key) => Math.abs(frame[key] - yogaFrame[key]) > TOLERANCE_PX)
    .map(
      (key) =>
        `${label}: ${key} is ${frame[key]} in CSS and ${yogaFrame[key]} in Yoga`,
    );
  if (differences.length > 0) return differences;
  return children.flatMap((child, index) =>
    findFrameDifferences(child, yogaNode.getChild(index)),
  );
}

/** react-native-sortables gives a cell's content a web-only `flex: 1`, which affects layout until the cell is measured and made absolute. */
function waitForSortableLayout(page: Page) {
  const unmeasuredCells = page
    .getByTestId("screen-content")
    .locator('[style*="position: relative"]')
    .filter({ has: page.getByTestId("drag-handle"), visible: true });
  return expect(unmeasuredCells).toHaveCount(0);
}

/** Lays the page's styles out with Yoga, as a phone does, and fails where a frame differs. */
export async function expectSameLayoutInYoga(page: Page) {
  await waitForSortableLayout(page);
  const yoga = await import("yoga-layout");
  const config = yoga.default.Config.create();
  // React Native's default.
  config.setErrata(yoga.Errata.All);
  config.setPointScaleFactor(0);

  for (const root of await page.evaluate(
    readLayoutTrees,
    Object.keys(STYLE_SETTERS),
  )) {
    const yogaRoot = createYogaNode(yoga, config, root);
    yogaRoot.calculateLayout(root.frame.width, root.frame.height);
    expect.soft(findFrameDifferences(root, yogaRoot)).toEqual([]);
    yogaRoot.freeRecursive();
  }
  config.free();
}
