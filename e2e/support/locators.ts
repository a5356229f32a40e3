import type { Locator, Page } from '@playwright/test';

type Scope = Page | Locator;
type Name = string | RegExp;

export function getButton(scope: Scope, name: Name): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function getRadio(scope: Scope, name: Name): Locator {
  return scope.getByRole('radio', { name, exact: true });
}

export function getCheckbox(scope: Scope, name: Name): Locator {
  return scope.getByRole('checkbox', { name, exact: true });
}

export function getHeading(scope: Scope, name: Name): Locator {
  return scope.getByRole('heading', { name, exact: true });
}

export function getTextbox(scope: Scope, name: Name): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

export function getTab(page: Page, name: string): Locator {
  return page.getByRole('tab', { name });
}

/** A pressable row or card, whose accessible name is `title` together with its details. */
export function getRow(page: Page, title: Name): Locator {
  return page
    .getByRole('button')
    .filter({ has: page.getByText(title, { exact: true }) });
}

/** Excludes the screens lower in the stack, which stay in the DOM. */
export function getVisibleText(scope: Scope, text: Name): Locator {
  return scope.getByText(text, { exact: true }).filter({ visible: true });
}

export function getFlagSwitch(page: Page): Locator {
  return page.getByRole('switch', { name: 'Flag as favourite' });
}
