import type { Page } from '@playwright/test';

import type { Licence } from '../src/api/types';

import { Account } from './support/Account';
import { API_URL } from './support/addresses';
import { createApplication } from './support/applications';
import { expect, test } from './support/test';

test.use({ viewport: { width: 320, height: 640 } });

async function createLicence(): Promise<Licence> {
  const account = await Account.createApplicant();
  const { licence } = await createApplication(account, 'issued');
  return account.request('GET', `/licences/${licence?.id}`);
}

async function submitCode(page: Page, code: string): Promise<void> {
  await page.goto(`${API_URL}/verify`);
  await page.getByLabel('Verify code on the licence').fill(code);
  await page.getByRole('button', { name: 'Verify' }).click();
}

test('the address in the QR code reads valid, and fits a narrow phone', async ({ page }) => {
  const licence = await createLicence();
  await page.goto(licence.verifyUrl);
  await expect(page.getByRole('status')).toContainText('This licence is valid');
  await expect(page.getByText(licence.number)).toBeVisible();
  expect(await page.locator('html').evaluate(element => element.scrollWidth)).toBe(320);
});

test('a code typed in lower case without hyphens finds its licence', async ({ page }) => {
  const licence = await createLicence();
  await submitCode(page, licence.verifyCode.toLowerCase().replaceAll('-', ''));
  await expect(page.getByText(licence.number)).toBeVisible();
});

test('an unknown code discloses nothing, and stays in the form', async ({ page }) => {
  await submitCode(page, 'AAAA-BBBB-CCCC-DDDD');
  await expect(page.getByRole('status')).toContainText('No licence has this code');
  await expect(page.getByRole('definition')).toHaveCount(0);
  await expect(page.getByRole('textbox')).toHaveValue('AAAA-BBBB-CCCC-DDDD');
});
