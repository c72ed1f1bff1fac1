import BottomSheet, {
  BottomSheetBackdrop,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import { useCallback, type ReactNode } from 'react';
import { View } from 'react-native';
import { Easing } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Text } from './Text';

const SLIDE_ANIMATION = { duration: 280, easing: Easing.out(Easing.cubic) };
const MIN_TOP_MARGIN = 24;

export interface SheetContent {
  title: string;
  /** For a sheet whose content is its own heading. */
  hidesTitle?: boolean;
  /** Distance from the top of the window above which nothing is covered. */
  topInset: number;
  /** Called when the learner dismisses the sheet. */
  onClose(): void;
  children: ReactNode;
}

const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={style} className="rounded-t-sheet bg-surface" />
);

const Handle = () => <View className="mb-3 mt-2 h-1 w-9 self-center rounded-full bg-outline" />;

function Dialog({ title, hidesTitle, onClose, children }: SheetContent) {
  const { bottom } = useSafeAreaInsets();
  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      style={{ paddingBottom: bottom + 16 }}
    >
      {!hidesTitle && (
        <Text role="heading" variant="title" className="px-4 pb-2 pt-1">
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

/** A BottomSheet stays off screen until it has measured its content, and then slides in. */
export function SheetView({ content }: { content?: SheetContent }) {
  const safeArea = useSafeAreaInsets();
  const isOpen = content !== undefined;
  const topInset = content?.topInset ?? 0;

  const renderBackdrop = useCallback(
    ({ style, ...props }: BottomSheetBackdropProps) => (
      <BottomSheetBackdrop
        {...props}
        style={[style, { top: topInset }]}
        opacity={0.55}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        accessibilityLabel="닫기"
        accessibilityHint="창을 닫아요"
      />
    ),
    [topInset],
  );

  return (
    <View
      collapsable={false}
      accessibilityViewIsModal={isOpen}
      pointerEvents={isOpen ? 'box-none' : 'none'}
      className="absolute inset-0"
      style={{ opacity: isOpen ? 1 : 0 }}
    >
      <BottomSheet
        enablePanDownToClose
        topInset={topInset || safeArea.top + MIN_TOP_MARGIN}
        animationConfigs={SLIDE_ANIMATION}
        backdropComponent={isOpen ? renderBackdrop : undefined}
        backgroundComponent={Background}
        handleComponent={Handle}
        // Otherwise a screen reader treats the whole sheet as one slider.
        accessible={false}
        accessibilityRole={null}
        accessibilityLabel={null}
        onClose={content?.onClose}
      >
        {content && (
          <BottomSheetScrollView>
            <Dialog {...content} />
          </BottomSheetScrollView>
        )}
      </BottomSheet>
    </View>
  );
}
