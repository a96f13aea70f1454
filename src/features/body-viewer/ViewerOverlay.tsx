import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import Rotate3d from 'lucide-react-native/icons/rotate-3d';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { layout, radius, spacing } from '@/ui/theme/tokens';

type ViewerOverlayProps = { onZoomIn: () => void; onZoomOut: () => void; onReset: () => void };

export function ViewerOverlay({ onZoomIn, onZoomOut, onReset }: ViewerOverlayProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <Stack aria-hidden pointerEvents="none" gap="xs" align="flex-start" style={styles.hint}>
        <Icon icon={Rotate3d} color="textSecondary" />
        <Text variant="label" color="textSecondary">
          {t('bodyViewer.gestureHint')}
        </Text>
      </Stack>
      <Stack gap="sm" style={styles.buttons}>
        <IconButton icon={Plus} label={t('bodyViewer.zoomIn')} onPress={onZoomIn} />
        <IconButton icon={Minus} label={t('bodyViewer.zoomOut')} onPress={onZoomOut} />
        <IconButton icon={RotateCcw} label={t('bodyViewer.reset')} onPress={onReset} />
      </Stack>
    </>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The background keeps the text legible over the zoomed figure.
  hint: {
    position: 'absolute',
    top: spacing.xs,
    left: layout.screenPadding - spacing.sm,
    padding: spacing.sm,
    borderRadius: radius.sm,
    backgroundColor: colors.background,
  },
  buttons: { position: 'absolute', top: spacing.sm, right: layout.screenPadding },
}));
