import type { TFunction } from 'i18next';

import type { UserSummary } from '@/api/generated';

/** Returns the display name, or `Deleted user` once the name has been erased. */
export function getTraderName(user: Pick<UserSummary, 'displayName'>, t: TFunction): string {
  return user.displayName ?? t('common.user.deleted');
}
