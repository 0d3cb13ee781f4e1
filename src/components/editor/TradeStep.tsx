import { useFormikContext } from 'formik';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ItemCard } from '@/components/item/ItemCard';
import { Field } from '@/components/ui/Field';
import { Notice } from '@/components/ui/Notice';
import { useCurrentUser } from '@/hooks/useCurrentUser';
import type { ItemValues } from '@/utils/itemValues';

import { ModeField } from './ModeField';
import { StepHeading } from './StepHeading';
import { WantedField } from './WantedField';

interface TradeStepProps {
  coverUrl: string | null;
  /** True once an auction has an offer. */
  isModeFixed: boolean;
}

export function TradeStep({ coverUrl, isModeFixed }: TradeStepProps) {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const { values } = useFormikContext<ItemValues>();

  return (
    <>
      <StepHeading title={t('editor.trade.title')} description={t('editor.trade.description')} />
      <WantedField />
      {isModeFixed ? (
        <Notice icon="lock-closed" message={t('errors.auction_terms_fixed')} />
      ) : (
        <ModeField />
      )}
      {user?.cityCode && values.band !== null ? (
        <Field label={t('editor.trade.preview')}>
          <View className="items-center rounded-card bg-fill p-3">
            <View className="w-44">
              <ItemCard
                item={{
                  title: values.title,
                  band: values.band,
                  thumbnailUrl: coverUrl,
                  openToAll: values.openToAll || values.wantedCategoryIds.length === 0,
                  wantedCategoryIds: values.wantedCategoryIds,
                  auctionEndsAt: values.mode === 'auction' ? values.auctionEndDate : null,
                  cityCode: user.cityCode,
                  district: user.district,
                  publishedAt: null,
                  mutualFit: false,
                }}
              />
            </View>
          </View>
        </Field>
      ) : null}
    </>
  );
}
