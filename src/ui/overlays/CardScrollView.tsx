import { useRef, type ReactElement, type ReactNode } from 'react';
import {
  ScrollView,
  TextInput,
  View,
  type LayoutChangeEvent,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { spacing } from '@/ui/theme/tokens';

type CardScrollViewProps = { contentStyle: StyleProp<ViewStyle>; children: ReactNode };

/** Keeps the focused field in view while the keyboard shrinks the card, which iOS does not do. */
export function CardScrollView({ contentStyle, children }: CardScrollViewProps): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const contentRef = useRef<View>(null);

  function revealFocusedInput({ nativeEvent }: LayoutChangeEvent): void {
    if (!KeyboardController.isVisible() || !contentRef.current) return;
    const viewportHeight = nativeEvent.layout.height;
    const input = TextInput.State.currentlyFocusedInput();
    input?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const offsetY = Math.max(0, top + height + spacing.lg - viewportHeight);
      scrollRef.current?.scrollTo({ y: offsetY, animated: false });
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      testID="card-scroll-view"
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      onLayout={revealFocusedInput}
    >
      <View ref={contentRef} collapsable={false} style={contentStyle}>
        {children}
      </View>
    </ScrollView>
  );
}
