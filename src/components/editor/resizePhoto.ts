import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { ImagePickerAsset } from 'expo-image-picker';

/** The longer side of the largest size that the server keeps. */
const MAX_SIDE = 1600;
const JPEG_QUALITY = 0.85;
const TRANSPARENT_MIME_TYPES = ['image/png', 'image/webp', 'image/gif'];

/** Writes an upright copy of `asset` to a temporary file. It has no metadata and is never enlarged. */
export async function resizePhoto(
  asset: Pick<ImagePickerAsset, 'uri' | 'width' | 'height' | 'mimeType'>,
): Promise<{ uri: string; format: SaveFormat }> {
  // JPEG would turn transparency black. The server puts white behind a PNG.
  const mayBeTransparent = TRANSPARENT_MIME_TYPES.includes(asset.mimeType ?? '');
  const format = mayBeTransparent ? SaveFormat.PNG : SaveFormat.JPEG;
  const context = ImageManipulator.manipulate(asset.uri);
  if (Math.max(asset.width, asset.height) > MAX_SIDE) {
    context.resize(asset.width > asset.height ? { width: MAX_SIDE } : { height: MAX_SIDE });
  }
  const image = await context.renderAsync();
  const { uri } = await image.saveAsync({ format, compress: JPEG_QUALITY });
  context.release();
  image.release();
  return { uri, format };
}
