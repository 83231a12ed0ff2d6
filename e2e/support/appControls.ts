import { expect, type FrameLocator } from '@playwright/test';

export function getButton(app: FrameLocator, name: string | RegExp) {
  return app.getByRole('button', { name, exact: true }).first();
}

export function pressButton(app: FrameLocator, name: string | RegExp) {
  return getButton(app, name).click();
}

/** Ignores the screens lower in the navigation stack, which stay mounted but hidden. */
export function expectText(app: FrameLocator, text: string | RegExp) {
  return expect(app.getByText(text).filter({ visible: true }).first()).toBeVisible();
}
