import type { Page } from '@playwright/test';

import { fillFields, getButton } from './locators';

/** `fields` must include the email address. */
export async function submitSignUp(page: Page, fields: Record<string, string>) {
  await page.getByRole('heading', { name: 'Create your account' }).waitFor();
  await fillFields(page, { 'Your name': 'New User', Password: 'new-password', ...fields });
  await getButton(page, 'Create account').click();
}

export async function openDrawer(page: Page) {
  await getButton(page, /^(Open menu|เปิดเมนู)$/).click();
  return page.getByRole('navigation');
}
