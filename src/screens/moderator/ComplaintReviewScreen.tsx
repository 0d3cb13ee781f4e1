import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGetComplaintDetailQuery } from '@/api/moderation';
import {
  type ComplaintDecision,
  ComplaintDecisionSheets,
} from '@/components/moderation/ComplaintDecisionSheets';
import { ComplaintEvidence } from '@/components/moderation/ComplaintEvidence';
import { ComplaintOverview } from '@/components/moderation/ComplaintOverview';
import { ReportedChat } from '@/components/moderation/ReportedChat';
import { ReportedTrader } from '@/components/moderation/ReportedTrader';
import { ComplaintDetailSkeleton } from '@/components/moderation/skeletons';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { QueryState } from '@/components/ui/QueryState';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import type { RootScreenProps } from '@/navigation/types';

const DECISION_BUTTONS = [
  { decision: 'dismiss', variant: 'secondary' },
  { decision: 'warn', variant: 'tinted' },
  { decision: 'suspend', variant: 'primary' },
] as const;

export function ComplaintReviewScreen({ navigation, route }: RootScreenProps<'ComplaintReview'>) {
  const { t } = useTranslation();
  const query = useGetComplaintDetailQuery(route.params, { refetchOnMountOrArgChange: true });
  const [openDecision, setOpenDecision] = useState<ComplaintDecision | null>(null);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('moderation.complaint.title')} />}
      onRefresh={query.refetch}
      footer={
        query.currentData?.state === 'open' && (
          <View className="flex-row flex-wrap gap-2">
            {DECISION_BUTTONS.map(({ decision, variant }) => (
              <Button
                key={decision}
                label={t(`moderation.${decision}.action`)}
                variant={variant}
                size="medium"
                className="min-w-[28%] grow"
                onPress={() => setOpenDecision(decision)}
              />
            ))}
          </View>
        )
      }
    >
      <QueryState query={query} skeleton={<ComplaintDetailSkeleton />}>
        {(complaint) => (
          <>
            <Card className="p-3">
              <ComplaintOverview complaint={complaint} />
            </Card>
            <ComplaintEvidence complaint={complaint} />
            {complaint.hasReadableChat && <ReportedChat complaint={complaint} />}
            <ReportedTrader complaint={complaint} />
            <ComplaintDecisionSheets
              complaint={complaint}
              openDecision={openDecision}
              onClose={() => setOpenDecision(null)}
              onResolved={() => navigation.goBack()}
            />
          </>
        )}
      </QueryState>
    </ScrollScreen>
  );
}
