import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { getErrorMessage } from '@/utils/errorMessage';

interface EditorFooterProps {
  continueLabel: string;
  onContinue: () => Promise<void>;
  /** Undefined on the first step. */
  onBack: (() => void) | undefined;
  /** The failure of the last save, or null. */
  saveError: unknown;
  isPreparingPhotos: boolean;
  isSaving: boolean;
}

export function EditorFooter(props: EditorFooterProps) {
  const { continueLabel, onContinue, onBack, saveError, isPreparingPhotos, isSaving } = props;
  const { t } = useTranslation();
  return (
    <>
      {saveError !== null && (
        <View role="alert">
          <Notice
            tone="accent"
            icon="alert-circle"
            title={t('editor.saveFailed')}
            message={getErrorMessage(saveError)}
          />
        </View>
      )}
      <View className="flex-row gap-2.5">
        {onBack && (
          <Button
            variant="secondary"
            label={t('common.back')}
            disabled={isSaving}
            onPress={onBack}
            className="min-w-24"
          />
        )}
        <Button
          label={saveError === null ? continueLabel : t('common.retry')}
          loading={isPreparingPhotos}
          onPress={onContinue}
          className="flex-1"
        />
      </View>
    </>
  );
}
