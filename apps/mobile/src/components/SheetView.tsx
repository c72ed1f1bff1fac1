import BottomSheet, {
  BottomSheetScrollView,
  type BottomSheetBackgroundProps,
} from '@gorhom/bottom-sheet';
import {
  createContext,
  use,
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useWindowDimensions, View } from 'react-native';
import { Easing, useSharedValue } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { SheetBackdrop } from './SheetBackdrop';
import { Text } from './Text';

const SLIDE_ANIMATION = { duration: 280, easing: Easing.out(Easing.cubic) };
const MIN_TOP_MARGIN = 24;
/** This much of the content is visible in the first frame, before it has been measured. */
const INITIAL_HEIGHT = 88;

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

// A context instead of children, so that new content does not render BottomSheet again.
const ContentContext = createContext<SheetContent | undefined>(undefined);

const Background = ({ style }: BottomSheetBackgroundProps) => (
  <View style={style} className="rounded-t-sheet bg-surface" />
);

const Handle = () => <View className="mb-3 mt-2 h-1 w-9 self-center rounded-full bg-outline" />;

function Dialog() {
  const content = use(ContentContext);
  const { bottom } = useSafeAreaInsets();
  if (!content) return <View style={{ height: INITIAL_HEIGHT }} />;

  const { title, hidesTitle, onClose, children } = content;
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

const scrollableDialog = (
  <BottomSheetScrollView>
    <Dialog />
  </BottomSheetScrollView>
);

/** Good for one opening. Until it has `content`, it waits below the window. */
export function SheetView({ content }: { content?: SheetContent }) {
  const bottomSheet = useRef<BottomSheet>(null);
  const animatedIndex = useSharedValue(-1);
  const safeArea = useSafeAreaInsets();
  const window = useWindowDimensions();
  const [isDismissed, setDismissed] = useState(false);
  const handleClose = useCallback(() => setDismissed(true), []);

  useLayoutEffect(() => {
    if (isDismissed) content?.onClose();
  }, [isDismissed, content]);

  return (
    <View
      collapsable={false}
      accessibilityViewIsModal={content !== undefined}
      pointerEvents="box-none"
      className="absolute inset-0"
      style={{ transform: [{ translateY: content ? 0 : window.height }] }}
    >
      <SheetBackdrop
        isOpen={content !== undefined}
        topInset={content?.topInset ?? 0}
        animatedIndex={animatedIndex}
        onPress={() => bottomSheet.current?.forceClose()}
      />
      <ContentContext value={content}>
        <BottomSheet
          ref={bottomSheet}
          enablePanDownToClose
          animatedIndex={animatedIndex}
          topInset={content?.topInset || safeArea.top + MIN_TOP_MARGIN}
          animationConfigs={SLIDE_ANIMATION}
          backgroundComponent={Background}
          handleComponent={Handle}
          // Otherwise a screen reader treats the whole sheet as one slider.
          accessible={false}
          accessibilityRole={null}
          accessibilityLabel={null}
          onClose={handleClose}
        >
          {scrollableDialog}
        </BottomSheet>
      </ContentContext>
    </View>
  );
}
