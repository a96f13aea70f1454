import Crosshair from 'lucide-react-native/icons/crosshair';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getReadinessColors } from '@/components/statusColors';
import { BROAD_FOCUSES, computeFocusReadiness, isBroadFocus, type Focus } from '@/domain/focus';
import type { PerMuscle } from '@/domain/muscle';
import { formatFocus } from '@/screens/train/formatFocus';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { ProgressBar } from '@/ui/ProgressBar';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, size, spacing } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/Touchable';
import { MusclePickerModal } from './MusclePickerModal';

type FocusSectionProps = {
  focus: Focus;
  readiness: PerMuscle<number>;
  onChange: (focus: Focus) => void;
};

type FocusTileProps = { focus: Focus; readiness: number; isSelected: boolean; onPress: () => void };

function FocusTile({ focus, readiness, isSelected, onPress }: FocusTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const name = formatFocus(focus);
  return (
    <Touchable
      role="radio"
      aria-label={t('train.builder.focusOption', { name, readiness })}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selected]}
    >
      <Text variant="bodyStrong" color={isSelected ? 'textOnControlSelected' : 'textPrimary'}>
        {name}
      </Text>
      <Row>
        <Text
          variant="caption"
          color={isSelected ? 'textOnControlSelected' : 'textSecondary'}
          tabular
        >
          {readiness}
        </Text>
        <ProgressBar
          progress={readiness / 100}
          color={getReadinessColors(readiness).fill}
          trackColor={isSelected ? 'borderStrong' : 'surfaceInset'}
          height={4}
          style={styles.fill}
        />
      </Row>
    </Touchable>
  );
}

export function FocusSection({ focus, readiness, onChange }: FocusSectionProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isMusclePickerOpen, setIsMusclePickerOpen] = useState(false);
  const muscleId = isBroadFocus(focus) ? undefined : focus;
  const muscleColor = muscleId ? 'textOnControlSelected' : 'textPrimary';

  return (
    <Stack gap="sm">
      <SectionHeader title={t('train.builder.focus')} caption={t('train.builder.focusCaption')} />
      <Row wrap align="stretch" role="radiogroup" aria-label={t('train.builder.focus')}>
        {BROAD_FOCUSES.map(option => (
          <FocusTile
            key={option}
            focus={option}
            readiness={computeFocusReadiness(option, readiness)}
            isSelected={option === focus}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
      <Touchable
        feedback="opacity"
        aria-label={t('train.builder.specificMuscle')}
        aria-valuetext={muscleId && formatFocus(muscleId)}
        onPress={() => setIsMusclePickerOpen(true)}
        style={[styles.muscleRow, muscleId && styles.selected]}
      >
        <Icon icon={Crosshair} color={muscleColor} size={18} />
        <Text variant="bodyStrong" color={muscleColor} style={styles.fill}>
          {muscleId ? formatFocus(muscleId) : t('train.builder.specificMuscle')}
        </Text>
        {muscleId && (
          <Text variant="caption" color={muscleColor}>
            {t('train.builder.muscleReadiness', { readiness: readiness[muscleId] })}
          </Text>
        )}
        <Icon icon={ChevronRight} color={muscleColor} size={18} />
      </Touchable>
      <MusclePickerModal
        visible={isMusclePickerOpen}
        selectedMuscleId={muscleId}
        readiness={readiness}
        onClose={() => setIsMusclePickerOpen(false)}
        onPick={onChange}
      />
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    gap: spacing.xs,
    paddingVertical: spacing.md,
    paddingHorizontal: spacing.sm + spacing.xxs,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  muscleRow: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: size.settingsRow,
    paddingHorizontal: spacing.md,
    borderRadius: radius.md,
    backgroundColor: colors.surface,
  },
  selected: { backgroundColor: colors.controlSelected },
  fill: { flex: 1 },
}));
