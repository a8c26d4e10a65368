import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from 'expo-router';
import { useEffect, useRef, type ReactNode, type Ref } from 'react';
import { Keyboard, View, type Text as NativeText } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useDeviceServices } from '@/device';

import { Footer } from '../layout/Footer';
import { IconButton } from '../primitives/IconButton';
import { Text } from '../primitives/Text';
import { IsInsideSheetContext } from '../primitives/TextInput';
import { useBackButton } from './useBackButton';
import { useCountOpenSheet } from './useIsSheetOpen';

const FULL_SNAP_POINTS = ['100%'];

export interface SheetProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  /** `content` fits its children; `full` fills the screen and fixes `header` and `footer`. */
  size?: 'content' | 'full';
  header?: ReactNode;
  footer?: ReactNode;
  /** Rendered at the root, outside the screen's navigation and form contexts. Unpadded. */
  children: ReactNode;
}

function SheetBackdrop(props: BottomSheetBackdropProps): ReactNode {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} />;
}

// The library's own background and handle announce themselves as sliders.
function SheetBackground(): ReactNode {
  return <View className="absolute inset-0 rounded-t-xl bg-card" />;
}

function SheetHandle(): ReactNode {
  return <View className="my-2.5 h-1 w-10 self-center rounded-full bg-outline" />;
}

function SheetBody({
  isOpen,
  onClose,
  title,
  size,
  header,
  footer,
  children,
  titleRef,
}: SheetProps & { titleRef: Ref<NativeText> }): ReactNode {
  const paddingBottom = useSafeAreaInsets().bottom + 16;
  const dialogProps = {
    role: 'dialog',
    'aria-label': title,
    'aria-modal': isOpen,
    'aria-hidden': !isOpen,
    onAccessibilityEscape: onClose,
  } as const;
  const titleRow = (
    <View className="flex-row items-center gap-2 pb-2 pl-4 pr-2">
      <Text ref={titleRef} role="heading" variant="title" numberOfLines={3} className="flex-1">
        {title}
      </Text>
      <IconButton icon="close" label="Close sheet" color="secondary" onPress={onClose} />
    </View>
  );

  if (size === 'full') {
    return (
      <View {...dialogProps} className="flex-1">
        {titleRow}
        {header}
        <BottomSheetScrollView
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={{ paddingBottom }}
        >
          {children}
        </BottomSheetScrollView>
        {footer ? <Footer>{footer}</Footer> : null}
      </View>
    );
  }
  return (
    <BottomSheetScrollView keyboardShouldPersistTaps="handled">
      <View {...dialogProps} style={{ paddingBottom }}>
        {titleRow}
        {header}
        {children}
        {footer ? <View className="flex-row items-center gap-3 px-4 pt-5">{footer}</View> : null}
      </View>
    </BottomSheetScrollView>
  );
}

export function Sheet(props: SheetProps): ReactNode {
  const { onClose, size = 'content' } = props;
  // Sheets are hosted above the navigator, where one would cover a screen that opens over its own.
  const isOpen = useIsFocused() && props.isOpen;
  const insets = useSafeAreaInsets();
  const { screenReader } = useDeviceServices();
  const modalRef = useRef<BottomSheetModal>(null);
  const titleRef = useRef<NativeText>(null);
  // BottomSheetModal does not open again after a dismiss() that had no present().
  const isPresentedRef = useRef(false);

  useBackButton(isOpen, onClose);
  useCountOpenSheet(isOpen);
  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      modalRef.current?.present();
    } else if (isPresentedRef.current) {
      modalRef.current?.dismiss();
    }
    isPresentedRef.current = isOpen;
  }, [isOpen]);

  function handleSnap(snapIndex: number): void {
    if (snapIndex === 0 && titleRef.current) screenReader.moveFocus(titleRef.current);
  }

  /** Reports a swipe or a backdrop tap, but not the end of a close that `isOpen` caused. */
  function handleDismiss(): void {
    if (!isPresentedRef.current) return;
    isPresentedRef.current = false;
    onClose();
  }

  return (
    <BottomSheetModal
      ref={modalRef}
      // An accessible container would hide its children from VoiceOver.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + 12}
      enableDynamicSizing={size === 'content'}
      snapPoints={size === 'full' ? FULL_SNAP_POINTS : undefined}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      onChange={handleSnap}
      onDismiss={handleDismiss}
    >
      <IsInsideSheetContext value>
        <SheetBody {...props} isOpen={isOpen} titleRef={titleRef} />
      </IsInsideSheetContext>
    </BottomSheetModal>
  );
}
