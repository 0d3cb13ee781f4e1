import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Photo } from '@/components/item/Photo';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Pill } from '@/components/ui/Pill';

import type { UploadStatus } from './usePhotoUploads';

interface PhotoTileProps {
  url: string | null;
  label: string;
  isCover: boolean;
  /** Undefined for a photo that is not being uploaded. */
  status: UploadStatus | undefined;
  onOpenMenu: () => void;
  onRetry: () => void;
}

/** A tap opens the photo's menu. After a failed upload it retries, and the menu has its own button. */
export function PhotoTile({ url, label, isCover, status, onOpenMenu, onRetry }: PhotoTileProps) {
  const { t } = useTranslation();
  const hasFailed = status?.state === 'failed';

  return (
    <View className="flex-1">
      <Pressable
        role="button"
        aria-label={hasFailed ? `${label}: ${t('editor.photos.uploadFailed')}` : label}
        aria-busy={status?.state === 'uploading'}
        onPress={hasFailed ? onRetry : onOpenMenu}
        className="flex-1 active:opacity-70"
      >
        <Photo url={url} className="flex-1 rounded-control">
          {status?.state === 'uploading' && (
            <View className="absolute inset-0 justify-center bg-scrim px-3">
              <View className="h-1.5 overflow-hidden rounded-full bg-glass">
                <View
                  className="h-full min-w-[15%] rounded-full bg-on-primary"
                  style={{ width: `${status.progress * 100}%` }}
                />
              </View>
            </View>
          )}
          {hasFailed && (
            <View className="absolute inset-0 items-start justify-end bg-scrim p-1.5">
              <Icon name="refresh" size={22} color="onPrimary" />
            </View>
          )}
          {isCover && !hasFailed && (
            <View className="absolute bottom-1.5 left-1.5">
              <Pill tone="card" label={t('editor.photos.cover')} />
            </View>
          )}
        </Photo>
      </Pressable>
      {hasFailed && (
        <IconButton
          variant="floatingSmall"
          icon="ellipsis-horizontal"
          label={t('common.moreOptions')}
          onPress={onOpenMenu}
          className="absolute -right-1 -top-1"
        />
      )}
    </View>
  );
}
