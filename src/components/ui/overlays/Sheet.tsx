import {
  BottomSheetModal,
  BottomSheetView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useCallback,
  useEffect,
  useId,
  useRef,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { BackHandler, Keyboard, Pressable, useWindowDimensions, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/theme';

import { IconButton } from '../basics/IconButton';
import { Text } from '../basics/Text';
import { IsInSheetContext } from './SheetContext';
import { useSheetStack } from './SheetProvider';
import { SheetScrollView } from './SheetScrollView';

/** The handle's height plus the strip of backdrop that stays visible above the tallest sheet. */
const TOP_CLEARANCE = 48;

export interface SheetProps extends PropsWithChildren {
  isOpen: boolean;
  /** A request to close: the sheet stays open until `isOpen` is false. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  footer?: ReactNode;
  /** Turn off when `onClose` may keep the sheet open, since a swipe cannot be undone. */
  canSwipeToClose?: boolean;
}

/** `children` render in a portal at the app root, outside the calling screen's contexts. */
export function Sheet({ isOpen, ...props }: SheetProps) {
  // BottomSheetModal animates out when it unmounts.
  return isOpen ? <PresentedSheet {...props} /> : null;
}

function PresentedSheet({ canSwipeToClose = true, ...props }: Omit<SheetProps, 'isOpen'>) {
  const sheetId = useId();
  const { pushSheet } = useSheetStack();
  const modalRef = useRef<BottomSheetModal>(null);
  const onCloseRef = useRef<(() => void) | null>(null);
  const requestClose = useCallback(() => onCloseRef.current?.(), []);

  useEffect(() => pushSheet(sheetId), [pushSheet, sheetId]);

  useEffect(() => {
    onCloseRef.current = props.onClose;
    // `onDismiss` also fires after the exit animation, when it could close the next sheet.
    return () => {
      onCloseRef.current = null;
    };
  }, [props.onClose]);

  useEffect(() => {
    Keyboard.dismiss();
    modalRef.current?.present();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      requestClose();
      return true;
    });
    return () => subscription.remove();
  }, [requestClose]);

  const renderBackdrop = useCallback(
    (backdropProps: BottomSheetBackdropProps) => (
      <Backdrop {...backdropProps} onPress={requestClose} />
    ),
    [requestClose],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      stackBehavior="push"
      // As one accessible element, the container would hide its controls from VoiceOver.
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      enableContentPanningGesture={false}
      enablePanDownToClose={canSwipeToClose}
      onDismiss={requestClose}
      backdropComponent={renderBackdrop}
      backgroundComponent={null}
      style={SHEET_STYLE}
      handleComponent={Handle}
    >
      <BottomSheetView>
        <SheetContent {...props} sheetId={sheetId} />
      </BottomSheetView>
    </BottomSheetModal>
  );
}

const SHEET_STYLE = {
  backgroundColor: colors.surface,
  borderTopLeftRadius: radii.card,
  borderTopRightRadius: radii.card,
};

function Handle() {
  return (
    <View className="h-6 items-center justify-center">
      <View className="h-1 w-10 rounded-full bg-inputOutline" />
    </View>
  );
}

function Backdrop({
  animatedIndex,
  style,
  onPress,
}: BottomSheetBackdropProps & { onPress: () => void }) {
  const fadeStyle = useAnimatedStyle(() => ({ opacity: Math.min(animatedIndex.get() + 1, 1) }));
  return (
    <Animated.View aria-hidden style={[style, fadeStyle]}>
      <Pressable tabIndex={-1} onPress={onPress} className="flex-1 bg-scrim" />
    </Animated.View>
  );
}

interface SheetContentProps extends Omit<SheetProps, 'isOpen'> {
  sheetId: string;
}

function SheetContent({ sheetId, title, subtitle, footer, onClose, children }: SheetContentProps) {
  const { topSheetId } = useSheetStack();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));

  return (
    <IsInSheetContext value>
      <View
        role="dialog"
        aria-modal={sheetId === topSheetId}
        aria-label={title}
        aria-hidden={sheetId !== topSheetId}
        onAccessibilityEscape={onClose}
        style={{
          maxHeight: windowHeight - insets.top - TOP_CLEARANCE,
          // The sheet is sized by its content, so this padding lifts it above the keyboard.
          paddingBottom: Math.max(keyboardHeight, insets.bottom) + spacing.gutter,
        }}
      >
        <View className="flex-row items-start gap-2 pb-2 pl-gutter pr-1.5">
          <View className="flex-1 gap-0.5 pt-2">
            <Text role="heading" variant="heading" numberOfLines={2}>
              {title}
            </Text>
            {subtitle ? (
              <Text variant="caption" color="textMuted">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton
            icon="close"
            label="Close"
            variant="plain"
            color="iconMuted"
            onPress={onClose}
          />
        </View>
        <SheetScrollView isKeyboardVisible={keyboardHeight > 0}>{children}</SheetScrollView>
        {footer ? <View className="gap-2 px-gutter pt-3">{footer}</View> : null}
      </View>
    </IsInSheetContext>
  );
}
