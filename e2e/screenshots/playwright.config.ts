import { createConfig } from '../support/createConfig';
import { isVariantSelected } from '../support/variants';

export default createConfig({
  name: 'screenshots',
  isSeeded: true,
  timeout: 300_000,
  projects: [
    { name: 'tr', use: { locale: 'tr-TR' } },
    { name: 'en', use: { locale: 'en-GB' } },
  ].filter(({ name }) => isVariantSelected(name)),
});
