import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useIsFocused } from '@react-navigation/native';
import { createContext, use, useCallback, useLayoutEffect, useRef, type ReactNode } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { Text } from './Text';

/** How far down the window sheets and their scrim begin. Nothing may cover the video player. */
export const SheetCeiling = createContext(0);

const RISE = { duration: 280, easing: Easing.out(Easing.cubic) };

const Surface = ({ style }: BottomSheetBackgroundProps) => (
  <View style={style} className="rounded-t-sheet bg-surface" />
);

const Handle = () => <View className="mb-3 mt-2 h-1 w-9 self-center rounded-full bg-outline" />;

interface Props {
  title: string;
  /** For a sheet whose content is its own heading. */
  hidesTitle?: boolean;
  /** The learner has dismissed it; stop rendering it. */
  onClose(): void;
  children: ReactNode;
}

function PresentedSheet({ title, hidesTitle, onClose, children }: Props) {
  const modal = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();
  const ceiling = use(SheetCeiling);
  useLayoutEffect(() => modal.current?.present(), []);
  useBackButton(onClose);

  const Scrim = useCallback(
    ({ style, ...props }: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        style={[style, { top: ceiling }]}
        opacity={0.55}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessibilityLabel="닫기"
        accessibilityHint="창을 닫아요"
      />
    ),
    [ceiling],
  );

  return (
    <BottomSheetModal
      ref={modal}
      stackBehavior="push"
      topInset={ceiling || insets.top + 24}
      animationConfigs={RISE}
      backdropComponent={Scrim}
      backgroundComponent={Surface}
      handleComponent={Handle}
      // Otherwise a screen reader takes the whole sheet for one slider.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      // This also fires after unmounting, when the parent may be showing another sheet.
      onDismiss={() => modal.current && onClose()}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={{ paddingBottom: insets.bottom + 16 }}
        >
          {!hidesTitle && (
            <Text role="heading" variant="title" className="px-4 pb-2 pt-1">
              {title}
            </Text>
          )}
          {children}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * Open for as long as it is rendered. Sheets are drawn above the whole navigator, so one is
 * hidden while another screen covers its own.
 */
export function Sheet(props: Props) {
  const isScreenFocused = useIsFocused();
  return isScreenFocused ? <PresentedSheet {...props} /> : null;
}
