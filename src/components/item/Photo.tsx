import { Image, type ImageContentFit } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { resolveServerUrl } from '@/api/serverUrl';
import { Icon } from '@/components/ui/Icon';
import { joinClassNames } from '@/utils/classNames';

interface PhotoProps {
  /** A server path, or the URI of a local file. `null` or a failed load shows an icon. */
  url: string | null | undefined;
  /** A smaller copy, shown while `url` loads. */
  placeholderUrl?: string | null;
  /** Makes a rounded square. Otherwise `className` gives the size and radius. */
  size?: number;
  round?: boolean;
  /** The accessible name. Omit it for a decorative photo. */
  label?: string;
  contentFit?: ImageContentFit;
  className?: string;
  /** Absolutely positioned overlays. */
  children?: ReactNode;
}

export function Photo({
  url,
  placeholderUrl,
  size,
  round = false,
  label,
  contentFit = 'cover',
  className,
  children,
}: PhotoProps) {
  const isMotionReduced = useReducedMotion();
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <View
      className={joinClassNames('items-center justify-center overflow-hidden bg-fill', className)}
      style={
        size !== undefined && {
          width: size,
          height: size,
          borderRadius: round ? size / 2 : Math.min(size / 4, 12),
        }
      }
    >
      {(!url || url === failedUrl) && (
        <Icon name="image-outline" size={size ? size * 0.42 : 32} color="muted" />
      )}
      {url ? (
        <Image
          source={{ uri: resolveServerUrl(url) }}
          placeholder={placeholderUrl ? { uri: resolveServerUrl(placeholderUrl) } : null}
          placeholderContentFit={contentFit}
          draggable={false}
          recyclingKey={url}
          contentFit={contentFit}
          transition={isMotionReduced ? 0 : 180}
          accessible={label !== undefined}
          accessibilityLabel={label ?? ''}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : null}
      {children}
    </View>
  );
}
