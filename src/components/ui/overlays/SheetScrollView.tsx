import { useRef, type PropsWithChildren } from 'react';
import { ScrollView, TextInput, View, type LayoutChangeEvent } from 'react-native';

import { sizes } from '@/theme';

interface SheetScrollViewProps extends PropsWithChildren {
  isKeyboardVisible: boolean;
}

/** Keeps the focused input in view when the keyboard shortens the sheet, which iOS does not do. */
export function SheetScrollView({ isKeyboardVisible, children }: SheetScrollViewProps) {
  const scrollViewRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({ nativeEvent: { layout } }: LayoutChangeEvent) {
    if (!isKeyboardVisible || !contentRef.current) return;
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      contentRef.current,
      (_left, top, _width, height) => {
        const bottomAlignedOffset = top + height + sizes.focusedFieldMargin - layout.height;
        // An input that is taller than the visible area shows its first line.
        scrollViewRef.current?.scrollTo({ y: Math.max(0, Math.min(top, bottomAlignedOffset)) });
      },
    );
  }

  return (
    <ScrollView
      ref={scrollViewRef}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} collapsable={false} className="gap-4 px-gutter py-1">
        {children}
      </View>
    </ScrollView>
  );
}
