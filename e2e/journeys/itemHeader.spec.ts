import { SMALL_PHONE_VIEWPORT } from '../support/environment';
import { expect, test } from '../support/fixtures';
import { longestItem } from '../support/longestItem';
import { submitItem } from '../support/trades';
import { t } from '../support/translations';

test('the header shows the title once the photo scrolls away', async ({
  createTrader,
  openApp,
}) => {
  const owner = await createTrader();
  const item = await submitItem(owner, { ...longestItem, photos: ['tent'] });
  const page = await openApp(owner, `/items/${item.id}`);
  await page.setViewportSize(SMALL_PHONE_VIEWPORT);
  await page.getByText(longestItem.description).waitFor();
  await expect(page.getByText(item.title)).toHaveCount(1);

  await page.getByText(t('item.youWant')).scrollIntoViewIfNeeded();

  await expect(page.getByText(item.title).nth(1)).toBeInViewport();
});
