declare module 'moment/locale/tr';
