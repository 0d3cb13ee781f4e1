import type { navigation as english } from '../en/navigation';

export const navigation: typeof english = {
  home: 'Ana sayfa',
  auctions: 'Açık artırma',
  addItem: 'Eşya ekle',
  messages: 'Mesajlar',
  review: 'İnceleme',
  profile: 'Profil',
  tabWithBadge: '{{label}}, {{badge}} yeni',
};
