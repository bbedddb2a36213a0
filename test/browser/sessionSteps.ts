import type { Page } from '@playwright/test';
import { expectToast, getButton, readClipboard } from './fixtures';

interface SessionFormText {
  date: string;
  time: string;
  cost: string;
}

export function getVisibleField(page: Page, label: string) {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

/** Fills the open session form, and adds its venue from the club picker. */
export async function fillSessionForm(page: Page, { date, time, cost }: SessionFormText) {
  await getVisibleField(page, 'Date').fill(date);
  await getVisibleField(page, 'Start (GST)').fill(time);
  await getButton(page, 'Club: Choose a club').click();
  await getButton(page, 'Add a venue').click();
  await getVisibleField(page, 'Venue name').fill('Marina Padel');
  await getButton(page, 'Save venue').click();
  await getButton(page, 'Club: Marina Padel').waitFor();
  await getVisibleField(page, 'Court cost (AED)').fill(cost);
}

/** Opens one of the tools in the session screen's admin sheet. */
export async function openAdminTool(page: Page, name: string | RegExp) {
  await getButton(page, 'Manage session').click();
  await getButton(page.getByRole('dialog'), name).click();
}

/** Creates a link on the open invite screen and returns it, as copied. */
export async function createInviteLink(page: Page) {
  await getButton(page, 'Create link').click();
  await getButton(page, 'Copy link').click();
  await expectToast(page, 'Copied');
  return readClipboard(page);
}
