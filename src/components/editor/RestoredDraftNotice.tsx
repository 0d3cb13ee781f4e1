import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ConfirmSheet } from '@/components/ui/ConfirmSheet';
import { IconText } from '@/components/ui/IconText';
import { TextLink } from '@/components/ui/TextLink';

export function RestoredDraftNotice({ onDiscard }: { onDiscard: () => void }) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  return (
    <View className="flex-row items-center gap-3 rounded-control bg-fill px-3">
      <View className="flex-1 py-1.5">
        <IconText icon="document-text-outline" variant="secondary" color="text">
          {t('editor.draft.restored')}
        </IconText>
      </View>
      <TextLink label={t('editor.draft.discard')} onPress={() => setIsSheetOpen(true)} />
      <ConfirmSheet
        open={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
        title={t('editor.draft.discardTitle')}
        message={t('editor.draft.discardMessage')}
        confirmLabel={t('editor.draft.discardConfirm')}
        onConfirm={onDiscard}
      />
    </View>
  );
}
