import type { MeetingResponse, Onboarding } from '@/api/generated';

import { test as base, type TestUser } from './fixtures';
import { acceptMeeting, proposeMeeting } from './meetings';
import { completeTrade, createMatch, lockPrices, setBothPrices } from './trades';

export interface Trade {
  /** Offers an armchair in band 2. */
  deniz: TestUser;
  /** Offers a camera in band 2. */
  elif: TestUser;
  matchId: string;
  chatPath: string;
}

interface TradeFixtures {
  createTrade: (elifProfile?: Partial<Onboarding>) => Promise<Trade>;
  /** A new match with an empty chat. Each fixture below advances this same trade. */
  trade: Trade;
  /** Deniz entered 8,000 TL and Elif 7,200 TL. Neither has agreed. */
  pricedTrade: Trade;
  /** Both agreed to those prices, so Deniz receives 800 TL. */
  lockedTrade: Trade;
  /** A locked trade with an accepted meeting at 14:30 at Kadıköy İskelesi. */
  scheduledTrade: Trade & { meeting: MeetingResponse };
  /** A locked trade that both marked completed. Neither has rated it. */
  completedTrade: Trade;
}

export const test = base.extend<TradeFixtures>({
  createTrade: ({ createTrader, moderator }, use) =>
    use(async (elifProfile) => {
      const [deniz, elif] = await Promise.all([
        createTrader({ displayName: 'Deniz' }),
        createTrader({ displayName: 'Elif', ...elifProfile }),
      ]);
      const { id: matchId } = await createMatch(deniz, elif, moderator);
      return { deniz, elif, matchId, chatPath: `/chats/${matchId}` };
    }),

  trade: async ({ createTrade }, use) => use(await createTrade()),

  pricedTrade: async ({ trade }, use) => {
    await setBothPrices(trade.deniz, trade.elif, trade.matchId);
    await use(trade);
  },

  lockedTrade: async ({ trade }, use) => {
    await lockPrices(trade.deniz, trade.elif, trade.matchId);
    await use(trade);
  },

  scheduledTrade: async ({ lockedTrade }, use) => {
    const { deniz, elif, matchId } = lockedTrade;
    const meeting = await acceptMeeting(deniz, await proposeMeeting(elif, matchId));
    await use({ ...lockedTrade, meeting });
  },

  completedTrade: async ({ trade }, use) => {
    await completeTrade(trade.deniz, trade.elif, trade.matchId);
    await use(trade);
  },
});
