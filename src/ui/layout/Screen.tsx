import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { layout, spacing } from '@/ui/theme/tokens';

export type ScreenBodyProps = {
  /** False gives a body with no padding or bottom inset, for a list that scrolls by itself. */
  scroll?: boolean;
  /** Actions, such as a Button or a ButtonRow, that stay above the keyboard and the home bar. */
  footer?: ReactNode;
  children: ReactNode;
};

type ScreenProps = ScreenBodyProps & {
  header?: ReactNode;
  /** Replaces the top safe-area inset. */
  topInset?: number;
  /** Replaces the bottom safe-area inset. */
  bottomInset?: number;
};

/** The scaffold under TabScreen, DetailScreen and ModalScreen. Use it directly for a custom header. */
export function Screen({
  header,
  footer,
  scroll = true,
  topInset,
  bottomInset,
  children,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const bottom = bottomInset ?? insets.bottom;
  const footerOverlap = footer ? footerHeight : 0;

  return (
    <View style={[styles.screen, { paddingTop: topInset ?? insets.top }]}>
      {header}
      {scroll ? (
        <KeyboardAwareScrollView
          bottomOffset={footerOverlap + spacing.xxxl}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[
            styles.content,
            { paddingBottom: spacing.lg + (footer ? 0 : bottom) },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.body}>{children}</View>
      )}
      {footer && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View
            onLayout={event => setFooterHeight(event.nativeEvent.layout.height - bottom)}
            style={[styles.footer, { paddingBottom: bottom + spacing.md }]}
          >
            {footer}
          </View>
        </KeyboardStickyView>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  body: { flex: 1 },
  content: {
    flexGrow: 1,
    gap: layout.cardGap,
    paddingTop: spacing.xxs,
    paddingHorizontal: layout.screenPadding,
  },
  footer: {
    gap: spacing.sm,
    paddingTop: spacing.md,
    paddingHorizontal: layout.screenPadding,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.background,
  },
}));
