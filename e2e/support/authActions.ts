import { expect, type Page } from '@playwright/test';
import type { Schemas } from '../../src/services/api/Api';
import { getButton, getTextbox } from './locators';

type Credentials = Schemas['Credentials'];

/** Also restarts an app that is running. Its storage is kept. */
export async function launchApp(page: Page): Promise<void> {
  await page.goto('/app.html');
}

export async function fillCredentials(
  page: Page,
  { email, password }: Credentials,
): Promise<void> {
  await getTextbox(page, 'Email').fill(email);
  await getTextbox(page, 'Password').fill(password);
}

export async function openSignInForm(page: Page): Promise<void> {
  await launchApp(page);
  await getButton(page, 'Continue').click();
}

export async function submitSignInForm(
  page: Page,
  credentials: Credentials,
): Promise<void> {
  await fillCredentials(page, credentials);
  await getButton(page, 'Sign in').click();
}

/** Launches the app, signs in, and waits until Home has the questions and the account's history. */
export async function signIn(
  page: Page,
  credentials: Credentials,
): Promise<void> {
  await openSignInForm(page);
  await submitSignInForm(page, credentials);
  await expect(getButton(page, 'New test')).toBeVisible();
}
