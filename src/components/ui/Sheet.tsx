import {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetModal,
  BottomSheetView,
  useBottomSheetTimingConfigs,
} from '@gorhom/bottom-sheet';
import { type NavigationProp, type ParamListBase, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useHardwareBack } from '@/hooks/useHardwareBack';
import { useThemeColors } from '@/hooks/useThemeColors';

import { SheetContent, type SheetContentProps } from './SheetContent';

export interface SheetVisibilityProps {
  open: boolean;
  /** Called when the user dismisses the sheet. It must set `open` to false. */
  onClose: () => void;
}

type SheetProps = SheetVisibilityProps & SheetContentProps;

/** A bottom sheet as tall as its content. The content renders in a portal at the app's root. */
export function Sheet(props: SheetProps) {
  const [previousOpen, setPreviousOpen] = useState(false);
  const [openCount, setOpenCount] = useState(0);
  if (props.open !== previousOpen) {
    setPreviousOpen(props.open);
    setOpenCount(props.open ? openCount + 1 : openCount);
  }
  // `BottomSheetModal` ignores `present` during or after a redundant `dismiss`, so each opening mounts a new one.
  return openCount > 0 ? <PresentedSheet key={openCount} {...props} /> : null;
}

function PresentedSheet({ open, onClose, ...contentProps }: SheetProps) {
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation<NavigationProp<ParamListBase>>();
  const animationConfigs = useBottomSheetTimingConfigs({ duration: 240 });
  const modalRef = useRef<BottomSheetModal>(null);
  const isPresented = useRef(false);

  useHardwareBack(open, onClose);

  // A notification or a link can open another screen, which the sheet would otherwise cover.
  useEffect(
    () => (open ? navigation.addListener('blur', onClose) : undefined),
    [navigation, open, onClose],
  );

  useEffect(() => {
    if (!open) {
      return;
    }
    Keyboard.dismiss();
    isPresented.current = true;
    modalRef.current?.present();
    return () => {
      isPresented.current = false;
    };
  }, [open]);

  useEffect(() => {
    if (!open) {
      modalRef.current?.dismiss();
    }
  }, [open]);

  function handleDismiss() {
    // A dismissal that `open` caused must not close a sheet that the parent has opened since.
    if (isPresented.current) {
      onClose();
    }
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityLabel={null}
      accessibilityRole={null}
      stackBehavior="push"
      topInset={insets.top}
      keyboardBlurBehavior="restore"
      enableBlurKeyboardOnGesture
      enableContentPanningGesture={contentProps.draggable}
      enableOverDrag={false}
      overDragResistanceFactor={0}
      activeOffsetY={[-16, 16]}
      animationConfigs={animationConfigs}
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={null}
      onDismiss={handleDismiss}
    >
      <BottomSheetView
        style={{ backgroundColor: colors.card, borderTopLeftRadius: 28, borderTopRightRadius: 28 }}
      >
        <SheetContent {...contentProps} onClose={onClose} />
      </BottomSheetView>
    </BottomSheetModal>
  );
}

function SheetBackdrop({ style, ...props }: BottomSheetBackdropProps) {
  const { t } = useTranslation();
  const colors = useThemeColors();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('common.close')}
      accessibilityHint=""
      style={[style, { backgroundColor: colors.scrim }]}
    />
  );
}
