import { useTranslation } from 'react-i18next';

import type { TraderProfile } from '@/api/generated';
import { Gradient } from '@/components/ui/Gradient';
import { ProfileIdentity } from '@/components/user/ProfileIdentity';
import { ProfileStats } from '@/components/user/ProfileStats';
import { useCities } from '@/hooks/useCities';
import { useLanguage } from '@/hooks/useLanguage';
import { formatMonthYear } from '@/utils/dates';
import { joinDetails } from '@/utils/text';

export function TraderCard({ trader }: { trader: TraderProfile }) {
  const { t } = useTranslation();
  const language = useLanguage();
  const { getCityName } = useCities();
  const memberSince = t('ratings.profile.memberSince', {
    date: formatMonthYear(trader.createdAt, language),
  });

  return (
    <Gradient className="gap-3.5 rounded-header p-4">
      <ProfileIdentity
        user={trader}
        details={joinDetails(getCityName(trader.cityCode), memberSince)}
      />
      <ProfileStats user={trader} activeItemCount={trader.activeItemCount} />
    </Gradient>
  );
}
