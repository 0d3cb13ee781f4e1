import fc from 'fast-check';

import { en } from './en';
import { tr } from './tr';

import { i18n } from '.';

function listPlaceholders(translations: object, prefix = ''): string[] {
  return Object.entries(translations).flatMap(([key, value]) =>
    typeof value === 'string'
      ? [...new Set(value.match(/{{(?!count)\w+}}|<\w>/g))].map(
          (match) => `${prefix}${key} ${match}`,
        )
      : listPlaceholders(value, `${prefix}${key}.`),
  );
}

test('Turkish has the same placeholders and tags as English', () => {
  expect(listPlaceholders(tr).sort()).toEqual(listPlaceholders(en).sort());
});

test('an interpolated value is shown as typed', () => {
  const syntax = fc.constantFrom(
    '{{badge}}',
    '{{label}}',
    '$t(common.retry)',
    '<b>x</b>',
    '$&',
    '&amp;',
  );
  fc.assert(
    fc.property(fc.oneof(syntax, fc.string()), (label) => {
      expect(i18n.t('navigation.tabWithBadge', { label, badge: 3, lng: 'en' })).toBe(
        `${label}, 3 new`,
      );
    }),
    { seed: 1 },
  );
});

test('a missing key logs a console error', () => {
  const logError = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  // @ts-expect-error The key is absent from the resources.
  i18n.t('common.absentKey');
  expect(logError).toHaveBeenCalledWith('Missing translation key: common.absentKey');
  logError.mockRestore();
});
