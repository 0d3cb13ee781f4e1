import { auctions } from './auctions';
import { chat } from './chat';
import { common } from './common';
import { complaints } from './complaints';
import { editor } from './editor';
import { errors } from './errors';
import { home } from './home';
import { item } from './item';
import { meeting } from './meeting';
import { messages } from './messages';
import { moderation } from './moderation';
import { navigation } from './navigation';
import { onboarding } from './onboarding';
import { prices } from './prices';
import { profile } from './profile';
import { ratings } from './ratings';
import { requests } from './requests';
import { safety } from './safety';
import { saved } from './saved';
import { settings } from './settings';

export const tr = {
  auctions,
  chat,
  common,
  complaints,
  editor,
  errors,
  home,
  item,
  meeting,
  messages,
  moderation,
  navigation,
  onboarding,
  prices,
  profile,
  ratings,
  requests,
  safety,
  saved,
  settings,
};
