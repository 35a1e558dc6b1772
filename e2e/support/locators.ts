import type { Locator, Page } from "@playwright/test";

function createRoleGetter(role: Parameters<Page["getByRole"]>[0]) {
  return (scope: Page | Locator, name: string | RegExp) =>
    scope.getByRole(role, { name, exact: true });
}

export const getButton = createRoleGetter("button");
export const getHeading = createRoleGetter("heading");
export const getRadio = createRoleGetter("radio");
export const getSwitch = createRoleGetter("switch");
export const getTab = createRoleGetter("tab");
export const getTextbox = createRoleGetter("textbox");
