import { expect, type Page } from '@playwright/test';

import { pressButton } from './controls';
import { t } from './translations';

export async function requestEmailCode(page: Page, email: string): Promise<void> {
  await page.getByRole('tab', { name: t('onboarding.signIn.email.tab') }).click();
  await page.getByLabel(t('onboarding.signIn.email.label')).fill(email);
  await pressButton(page, t('onboarding.signIn.sendCode'));
  await page.getByLabel(t('onboarding.code.label')).waitFor();
}

export async function fillProfile(page: Page, displayName: string): Promise<void> {
  await page.getByLabel(t('onboarding.profile.name')).fill(displayName);
  await page.getByRole('button', { name: t('common.location.chooseCity') }).click();
  await page.getByPlaceholder(t('common.location.searchCities')).fill('izmir');
  await page.getByRole('radio', { name: 'İzmir' }).click();
  await page.getByRole('radio', { name: t('onboarding.profile.adult') }).click();
}

export async function acceptSafetyRules(page: Page): Promise<void> {
  // The centre of the row is near the link to the terms.
  await page.getByRole('checkbox').click({ position: { x: 10, y: 20 } });
  await pressButton(page, t('onboarding.rules.start'));
}

export function deriveWrongCode(code: string): string {
  return code === '004217' ? '004218' : '004217';
}

export async function enterWrongCodesUntilLocked(page: Page, code: string): Promise<void> {
  const input = page.getByLabel(t('onboarding.code.label'));
  for (let attempt = 0; attempt < 5; attempt += 1) {
    await expect(input).toHaveValue('');
    await input.fill(deriveWrongCode(code));
  }
  await page.getByText(t('errors.identifier_locked')).waitFor();
}
