import type { complaints as english } from '../en/complaints';

export const complaints: typeof english = {
  complain: 'Şikâyet et',
  title: 'Sorun nedir?',
  anonymous: 'Kimin şikâyet ettiğini asla söylemeyiz.',
  reasons: {
    scam: 'Dolandırıcılık ya da para talebi',
    fake: 'Sahte ya da yanıltıcı',
    abusive: 'Hakaret ya da taciz',
    no_show: 'Buluşmaya gelmedi',
    other: 'Başka bir sorun',
  },
  chatAccess: 'Bir moderatör bu sohbeti okuyacak. Kimin şikâyet ettiğini asla söylemeyiz.',
  placeholder: 'Ne olduğunu anlat',
  send: 'Şikâyeti gönder',
  sent: 'Şikâyetini aldık',
  sentDetail: 'Bir moderatör inceleyecek.',
};
