import { useTranslation } from 'react-i18next';

import type { MatchResponse } from '@/api/generated';
import { Card } from '@/components/ui/Card';
import { Checkbox } from '@/components/ui/Checkbox';
import { Pill } from '@/components/ui/Pill';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { checklistEntryChanged } from '@/store/meetingsSlice';

import { listChecklistEntries } from './checklistEntries';

/** The checked entries are stored on this phone only. */
export function InspectionChecklist({ match }: { match: MatchResponse }) {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const checklist = useAppSelector((state) => state.meetings.checklistByMatchId[match.id]);
  const entries = listChecklistEntries({
    receivedCategoryId: match.partner.item.categoryId,
    givenCategoryId: match.own.item.categoryId,
    priceDifference: match.priceDifference ?? 0,
  });
  const checkedCount = entries.filter((entry) => checklist?.[entry]).length;

  return (
    <Card className="px-3.5 pb-1.5 pt-3">
      <SectionHeading
        title={t('meeting.checklist.title')}
        description={match.partner.item.title}
        className="mb-1"
        trailing={
          <Pill
            label={t('meeting.checklist.progress', {
              checked: checkedCount,
              total: entries.length,
            })}
            tone={checkedCount === entries.length ? 'success' : 'neutral'}
          />
        }
      />
      {entries.map((entry) => (
        <Checkbox
          key={entry}
          variant="checklist"
          label={t(`meeting.checklist.entries.${entry}`)}
          checked={checklist?.[entry] ?? false}
          onChange={(checked) =>
            dispatch(checklistEntryChanged({ matchId: match.id, entry, checked }))
          }
        />
      ))}
    </Card>
  );
}
