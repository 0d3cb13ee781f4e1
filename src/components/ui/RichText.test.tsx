import { render, screen } from '@testing-library/react-native';

import { i18n } from '@/i18n';

import { RichText } from './RichText';

beforeAll(() => {
  i18n.addResource('en', 'translation', 'common.item.wants', 'Wants <b>{{categories}}</b> today');
});

test('a bold segment is its own text element', () => {
  render(<RichText i18nKey="common.item.wants" values={{ categories: 'Books' }} />);
  expect(screen.getByText('Books')).toBeOnTheScreen();
});

test('tags inside a value are shown as typed', () => {
  render(<RichText i18nKey="common.item.wants" values={{ categories: '</b><a>x</a>' }} />);
  expect(screen.getByText('Wants </b><a>x</a> today')).toBeOnTheScreen();
});
