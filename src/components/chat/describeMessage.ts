import type { MessageResponse } from '@/api/generated';
import { formatMeetingTime } from '@/components/meeting/meetingTime';
import { i18n, type Language } from '@/i18n';
import { formatMoney, formatNumber } from '@/utils/money';

/**
 * Returns the text of a typed message, or one sentence for a trade event.
 * `senderName` is null when the viewer sent `message`.
 */
export function describeMessage(
  { body, data }: Pick<MessageResponse, 'body' | 'data'>,
  senderName: string | null,
  language: Language,
): string {
  const t = i18n.getFixedT(language);
  const prefix = senderName === null ? 'chat.events.own' : 'chat.events.other';
  const name = senderName ?? '';

  switch (data?.type) {
    case undefined:
      return body;
    case 'price_changed': {
      const price = formatMoney(data.price, language);
      if (data.previousPrice === null) {
        return t(`${prefix}.priceEntered`, { name, price });
      }
      const previousPrice = formatNumber(data.previousPrice, language);
      return t(`${prefix}.priceChanged`, { name, price, previousPrice });
    }
    case 'agreement_changed':
      return t(`${prefix}.${data.agreed ? 'agreed' : 'agreementUndone'}`, { name });
    case 'prices_locked':
      return t('prices.locked.title');
    case 'meeting_changed':
      return t(`chat.events.meeting.${data.meeting.state}`, {
        // Non-breaking spaces keep the date and the time on one line.
        time: formatMeetingTime(data.meeting.startsAt, language).replace(/ /g, '\u00A0'),
      });
    case 'completion_marked':
      return data.tradeCompleted
        ? t('chat.completion.completed')
        : t(`${prefix}.completionMarked`, { name });
    case 'trade_cancelled':
      return t(`${prefix}.cancelled`, {
        name,
        reason: t(`chat.cancellation.reasons.${data.reason}`),
      });
  }
}
