import CalendarDays from 'lucide-react-native/icons/calendar-days';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { layout, radius } from '@/ui/theme/tokens';

const ENTRIES = [
  { route: 'SessionBuilder', labelKey: 'train.hub.builder', icon: SlidersHorizontal },
  { route: 'Programs', labelKey: 'train.hub.programs', icon: CalendarDays },
  { route: 'HiitCircuits', labelKey: 'train.hub.hiit', icon: Timer },
] as const;

export function EntryTiles(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { width, fontScale } = useWindowDimensions();
  const labelVariant =
    width / fontScale < layout.narrowWindowWidth ? 'captionStrong' : 'bodyStrong';
  return (
    <Row align="stretch">
      {ENTRIES.map(({ route, labelKey, icon }) => (
        <Card
          key={route}
          padding="md"
          gap="sm"
          aria-label={t(labelKey)}
          onPress={() => navigation.navigate(route)}
          style={styles.tile}
        >
          <View style={styles.iconCircle}>
            <Icon icon={icon} color="accentText" size={18} />
          </View>
          <Text variant={labelVariant} numberOfLines={2} adjustsFontSizeToFit>
            {t(labelKey).replace(' ', '\n')}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: { flex: 1 },
  iconCircle: {
    width: 36,
    height: 36,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentSubtle,
  },
}));
