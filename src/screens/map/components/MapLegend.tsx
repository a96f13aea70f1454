import type { LucideIcon } from 'lucide-react-native';
import Moon from 'lucide-react-native/icons/moon';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { READINESS_COLORS, VOLUME_COLORS } from '@/components/statusColors';
import {
  HIGH_READINESS_THRESHOLD,
  MEDIUM_READINESS_THRESHOLD,
  SHORT_SLEEP_PENALTY,
} from '@/domain/readiness';
import { findCommonBand, type VolumeBand } from '@/domain/volume';
import { useStoreValue } from '@/hooks/useStoreValue';
import { i18n } from '@/i18n/i18n';
import type { MapMode } from '@/screens/map/mapOptions';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';
import { spacing, type ColorToken } from '@/ui/theme/tokens';
import { StatusDot } from './StatusDot';

type LegendEntry = { color: ColorToken; label: string; range?: string };

function listReadinessEntries(): LegendEntry[] {
  const ranges = {
    high: `${HIGH_READINESS_THRESHOLD}+`,
    medium: `${MEDIUM_READINESS_THRESHOLD}–${HIGH_READINESS_THRESHOLD - 1}`,
    low: `0–${MEDIUM_READINESS_THRESHOLD - 1}`,
  };
  return (['high', 'medium', 'low'] as const).map(level => ({
    color: READINESS_COLORS[level].fill,
    label: i18n.t(`terms.readinessLevel.${level}`),
    range: ranges[level],
  }));
}

/** Gives set counts only when every muscle has the same band. */
function listVolumeEntries(band: VolumeBand | undefined): LegendEntry[] {
  const ranges = band && {
    under: `< ${band.minSets}`,
    inRange: `${band.minSets}–${band.maxSets}`,
    over: `> ${band.maxSets}`,
  };
  return (['under', 'inRange', 'over'] as const).map(status => ({
    color: VOLUME_COLORS[status],
    label: i18n.t(`terms.volumeStatus.${status}`),
    range: ranges?.[status],
  }));
}

type LegendNoteProps = { icon: LucideIcon; text: string };

function LegendNote({ icon, text }: LegendNoteProps): ReactElement {
  return (
    <Row gap="xs">
      <Icon icon={icon} size={13} strokeWidth={2.5} />
      <Text variant="label">{text}</Text>
    </Row>
  );
}

type MapLegendProps = { mode: MapMode; hasCaution: boolean; hasShortSleep: boolean };

export function MapLegend({ mode, hasCaution, hasShortSleep }: MapLegendProps): ReactElement {
  const { t } = useTranslation();
  const commonBand = findCommonBand(useStoreValue('volumeTargets'));
  const entries = mode === 'readiness' ? listReadinessEntries() : listVolumeEntries(commonBand);
  return (
    <Stack accessible gap="xs" style={styles.legend}>
      <Row wrap justify="center" style={styles.entries}>
        {entries.map(({ color, label, range }) => (
          <Row key={label} gap="xs">
            <StatusDot color={color} />
            <Text variant="label">{label}</Text>
            {range ? (
              <Text variant="label" color="textSecondary">
                {range}
              </Text>
            ) : null}
          </Row>
        ))}
      </Row>
      {(hasCaution || hasShortSleep) && (
        <Row wrap justify="center" style={styles.entries}>
          {hasCaution && <LegendNote icon={TriangleAlert} text={t('map.nearInjury')} />}
          {hasShortSleep && (
            <LegendNote icon={Moon} text={t('map.shortSleep', { penalty: SHORT_SLEEP_PENALTY })} />
          )}
        </Row>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({
  // Reaches into the gutters, so that three entries fit one line at 320 pt.
  legend: { marginHorizontal: -spacing.lg, paddingBottom: spacing.xs },
  entries: { columnGap: 10, rowGap: spacing.xs },
});
