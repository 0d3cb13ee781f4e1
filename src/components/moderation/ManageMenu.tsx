import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Card } from '@/components/ui/Card';
import { MenuRow } from '@/components/ui/MenuRow';
import { ScrollScreen } from '@/components/ui/ScrollScreen';

const ROWS = [
  { route: 'BadgeCandidates', name: 'candidates', icon: 'shield-checkmark-outline' },
  { route: 'SuspendedUsers', name: 'suspendedUsers', icon: 'ban-outline' },
  { route: 'ManageCategories', name: 'categories', icon: 'grid-outline' },
  { route: 'AuditLog', name: 'audit', icon: 'receipt-outline' },
] as const;

export function ManageMenu() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollScreen>
      {ROWS.map(({ route, name, icon }) => (
        <Card key={route} className="py-1.5">
          <MenuRow
            icon={icon}
            label={t(`moderation.${name}.title`)}
            description={t(`moderation.${name}.description`)}
            onPress={() => navigation.navigate(route)}
          />
        </Card>
      ))}
    </ScrollScreen>
  );
}
