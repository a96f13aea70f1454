import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Platform, Pressable, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView, KeyboardController } from 'react-native-keyboard-controller';
import { initialWindowMetrics, useSafeAreaInsets } from 'react-native-safe-area-context';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, spacing } from '@/ui/theme/tokens';
import { CardScrollView } from './CardScrollView';
import { ToastOutlet } from './ToastOutlet';

export type OverlayProps = {
  visible: boolean;
  title: string;
  message?: string;
  /** Called for a tap on the scrim, Android's back button and VoiceOver's escape gesture. */
  onClose: () => void;
};

/** Hides the card and then runs `action`, which must set `visible` to false or unmount the card. */
type RunAfterDismissal = (action: () => void) => void;

type ModalCardProps = OverlayProps & {
  renderBody?: (runAfterDismissal: RunAfterDismissal) => ReactNode;
  renderFooter: (runAfterDismissal: RunAfterDismissal) => ReactNode;
};

/** The card at the bottom edge, under every overlay. Its body scrolls, and its footer stays in view. */
export function ModalCard({
  visible,
  title,
  message,
  onClose,
  renderBody,
  renderFooter,
}: ModalCardProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  // The card fills the window even when its screen is an iOS sheet, which has no top inset.
  const topInset = Math.max(insets.top, initialWindowMetrics?.insets.top ?? 0);
  const [pending, setPending] = useState<{ action: () => void }>();

  // iOS cannot present or dismiss a view controller while this one is being dismissed.
  // Only iOS calls onDismiss, and only iOS needs the wait.
  const runAfterDismissal: RunAfterDismissal = action => {
    if (Platform.OS === 'ios') setPending({ action });
    else action();
  };

  function handleDismiss() {
    setPending(undefined);
    pending?.action();
  }

  // A tap outside a field is meant to hide the keyboard, and must not drop the typed text.
  function handleScrimPress() {
    if (KeyboardController.isVisible()) void KeyboardController.dismiss();
    else onClose();
  }

  return (
    <Modal
      visible={visible && !pending}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
      onDismiss={handleDismiss}
    >
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        testID="scrim"
        onPress={handleScrimPress}
        style={[StyleSheet.absoluteFill, styles.scrim]}
      />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        pointerEvents="box-none"
        style={styles.container}
      >
        <View
          role="dialog"
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={[styles.card, { marginTop: topInset + spacing.md, paddingBottom: insets.bottom }]}
        >
          <CardScrollView contentStyle={styles.body}>
            <Stack gap="xs">
              <Text role="heading" variant="title">
                {title}
              </Text>
              {message ? <Text color="textSecondary">{message}</Text> : null}
            </Stack>
            {renderBody?.(runAfterDismissal)}
          </CardScrollView>
          <View style={styles.footer}>{renderFooter(runAfterDismissal)}</View>
        </View>
      </KeyboardAvoidingView>
      <ToastOutlet />
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors, shadows }) => ({
  scrim: { backgroundColor: colors.scrim, outlineStyle: 'solid', outlineWidth: 0 },
  container: { flex: 1, justifyContent: 'flex-end' },
  card: {
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.surface,
    boxShadow: shadows.sheet,
  },
  body: {
    gap: spacing.md,
    padding: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.lg,
  },
  footer: { paddingHorizontal: spacing.xl, paddingBottom: spacing.md },
}));
