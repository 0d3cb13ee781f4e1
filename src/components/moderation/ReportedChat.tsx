import { useTranslation } from 'react-i18next';

import type { ComplaintDetail } from '@/api/generated';
import { useReportedChatInfiniteQuery } from '@/api/moderation';
import { ChatTranscript } from '@/components/chat/ChatTranscript';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { QueryState } from '@/components/ui/QueryState';
import { SectionHeading } from '@/components/ui/SectionHeading';
import { ListSkeleton } from '@/components/ui/Skeleton';

export function ReportedChat({ complaint }: { complaint: ComplaintDetail }) {
  const { t } = useTranslation();
  const query = useReportedChatInfiniteQuery(complaint.id);
  const reporter = { id: 'reporter', displayName: t('moderation.complaint.reporter') };

  return (
    <>
      <SectionHeading
        title={t('moderation.complaint.chat')}
        description={t('moderation.complaint.chatHint')}
        className="mt-1"
      />
      {query.hasNextPage && (
        <Button
          label={t('moderation.complaint.earlierMessages')}
          variant="secondary"
          size="medium"
          onPress={() => query.fetchNextPage().unwrap()}
        />
      )}
      <QueryState query={query} skeleton={<ListSkeleton rowCount={3} thumbnailSize={28} />}>
        {({ pages }) => {
          const messages = [...pages].reverse().flatMap((page) => page.results);
          return messages.length > 0 ? (
            <ChatTranscript messages={messages} leftUser={reporter} rightUser={complaint.target} />
          ) : (
            <Notice icon="chatbubbles-outline" message={t('moderation.complaint.chatEmpty')} />
          );
        }}
      </QueryState>
    </>
  );
}
