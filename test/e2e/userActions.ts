import type { Page } from 'playwright-core';

type Name = string | RegExp;

/** Returns the actions of a user of `page`. A string names a control in full. */
export function createUserActions(page: Page) {
  /** The last match is the one on the topmost screen or sheet. */
  const findControl = (role: Parameters<Page['getByRole']>[0], name: Name) =>
    page.getByRole(role, { name, exact: true }).last();

  return {
    pressButton: (name: Name) => findControl('button', name).click(),
    openTab: (name: Name) => findControl('tab', name).click(),
    toggleCheckbox: (name: Name) => findControl('checkbox', name).click(),
    selectRadio: (name: Name) => findControl('radio', name).click(),
    fillField: (name: Name, text: string) => findControl('textbox', name).fill(text),
    /** Waits until `text` is visible, and returns all the text of the app. */
    readScreen: async (text: Name) => {
      await page.getByText(text).filter({ visible: true }).first().waitFor();
      return page.locator('body').innerText();
    },
  };
}
