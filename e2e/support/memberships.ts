import { getService } from './applications';
import type { Phone } from './Phone';

/** Opens an empty membership form from the catalogue. */
export async function openMembershipForm(phone: Phone): Promise<void> {
  await phone.openService(phone.localize(await getService('CLB-01'), 'name'));
  await phone.tapButton(phone.t('catalogue.registerOrRenew'));
  const startNewButton = phone.getButton(phone.t('catalogue.startNew'));
  await startNewButton.or(phone.page.getByRole('radiogroup')).waitFor();
  if (await startNewButton.isVisible()) {
    await startNewButton.click();
  }
}
