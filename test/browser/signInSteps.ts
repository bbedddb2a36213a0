import type { Page } from '@playwright/test';
import type { Mailbox } from '../../dev/mailbox/mailbox';
import { readSignInCode } from '../support/signInCode';
import { getButton } from './fixtures';

/** Signs in from the sign-in screen with the code that arrives in `mailbox`. */
export async function signInByEmail(page: Page, mailbox: Mailbox, email: string) {
  await page.getByLabel('E-mail').fill(email);
  await getButton(page, 'Send code').click();
  await page.getByLabel('Sign-in code').waitFor();
  await page.getByLabel('Sign-in code').fill(readSignInCode(mailbox, email));
}

export async function createProfile(page: Page, displayName: string) {
  await page.getByLabel('Your name').fill(displayName);
  await getButton(page, 'Get started').click();
}
