import { useTranslation } from 'react-i18next';

import { useUpdateMeMutation } from '@/api/account';
import type { NotificationTopic } from '@/api/generated';
import { NotificationPermissionNotice } from '@/components/account/NotificationPermissionNotice';
import { Card } from '@/components/ui/Card';
import type { IconName } from '@/components/ui/Icon';
import { IconText } from '@/components/ui/IconText';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { showErrorToast } from '@/components/ui/toast';
import { useCurrentUser } from '@/hooks/useCurrentUser';

const TOPICS: { topic: NotificationTopic; icon: IconName }[] = [
  { topic: 'requests', icon: 'swap-horizontal-outline' },
  { topic: 'messages', icon: 'chatbubble-outline' },
  { topic: 'trades', icon: 'people-outline' },
  { topic: 'items', icon: 'pricetag-outline' },
  { topic: 'saved_searches', icon: 'search-outline' },
];

export function NotificationSettingsScreen() {
  const { t } = useTranslation();
  const user = useCurrentUser();
  const [updateMe, update] = useUpdateMeMutation();
  // Shows the requested choice during the request, and the stored one after it.
  const profile = update.isLoading ? update.originalArgs?.profileUpdate : user;
  const mutedTopics = profile?.mutedNotificationTopics ?? [];

  function setTopicEnabled(topic: NotificationTopic, isEnabled: boolean): void {
    const mutedNotificationTopics = isEnabled
      ? mutedTopics.filter((mutedTopic) => mutedTopic !== topic)
      : [...mutedTopics, topic];
    updateMe({ profileUpdate: { mutedNotificationTopics } }).unwrap().catch(showErrorToast);
  }

  return (
    <ScrollScreen header={<ScreenHeader title={t('settings.notifications.title')} />}>
      <NotificationPermissionNotice />
      <Card className="py-1">
        {TOPICS.map(({ topic, icon }) => (
          <SwitchRow
            key={topic}
            icon={icon}
            label={t(`settings.notifications.${topic}.label`)}
            description={t(`settings.notifications.${topic}.description`)}
            value={!mutedTopics.includes(topic)}
            onChange={(isEnabled) => setTopicEnabled(topic, isEnabled)}
          />
        ))}
      </Card>
      <IconText icon="information-circle-outline" variant="secondary">
        {t('settings.notifications.description')}
      </IconText>
    </ScrollScreen>
  );
}
