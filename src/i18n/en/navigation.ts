export const navigation = {
  home: 'Home',
  auctions: 'Auctions',
  addItem: 'Add item',
  messages: 'Messages',
  review: 'Review',
  profile: 'Profile',
  tabWithBadge: '{{label}}, {{badge}} new',
};
