import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CautionBadge } from '@/components/exercise/CautionBadge';
import { ExerciseDemo } from '@/components/exercise/ExerciseDemo';
import { getRoundExerciseId, type HiitCircuit } from '@/domain/hiitCircuit';
import type { HiitPhase } from '@/domain/hiitClock';
import { useStoreValue } from '@/hooks/useStoreValue';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, spacing } from '@/ui/theme/tokens';

type NextExerciseRowProps = {
  label: string;
  circuit: HiitCircuit;
  round: number;
  showsRest: boolean;
};

/** Names the exercise of `round`, or the finish when `round` is past the last one. */
function NextExerciseRow({ label, circuit, round, showsRest }: NextExerciseRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getExercise } = useStoreValue('catalog');
  return (
    <Row accessible align="baseline" style={styles.inset}>
      <Text variant="label" color="textInverseSecondary" uppercase style={styles.fixed}>
        {label}
      </Text>
      <Text variant="bodyStrong" color="textInverse" numberOfLines={1} style={styles.nextName}>
        {round > circuit.rounds
          ? t('hiit.clock.finish')
          : getExercise(getRoundExerciseId(circuit, round)).name}
      </Text>
      {showsRest && circuit.restSec > 0 && (
        <Text variant="caption" color="textInverseSecondary" style={styles.fixed}>
          {t('hiit.clock.afterRest', { seconds: circuit.restSec })}
        </Text>
      )}
    </Row>
  );
}

type PhaseExerciseCardProps = { circuit: HiitCircuit; phase: HiitPhase; isCompact: boolean };

/** During a rest it shows the coming exercise, so that the user can set up for it. */
export function PhaseExerciseCard({
  circuit,
  phase,
  isCompact,
}: PhaseExerciseCardProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { getExercise } = useStoreValue('catalog');
  const isWork = phase.kind === 'work';
  const isLastRest = phase.kind === 'rest' && phase.round === circuit.rounds;
  const round = phase.kind === 'rest' && !isLastRest ? phase.round + 1 : phase.round;
  const exercise = getExercise(getRoundExerciseId(circuit, round));
  const content = isLastRest
    ? {
        label: t('hiit.clock.lastRest'),
        title: t('hiit.clock.coolDown'),
        cue: t('hiit.clock.coolDownCue'),
      }
    : {
        label: t(isWork ? 'hiit.clock.now' : 'hiit.clock.upNext'),
        title: exercise.name,
        cue: exercise.cues[0],
      };
  const pictureSize = isCompact ? 64 : 104;

  return (
    <Stack gap="sm" style={styles.card}>
      <Row gap="md" style={{ minHeight: pictureSize }}>
        {!isLastRest && <ExerciseDemo exercise={exercise} size={pictureSize} />}
        <Stack gap="xxs" flex={1}>
          <Row>
            <Text variant="label" color={isWork ? 'accentOnInverse' : 'restOnInverse'} uppercase>
              {content.label}
            </Text>
            {!isLastRest && <CautionBadge exercise={exercise} />}
          </Row>
          <Text variant={isCompact ? 'headline' : 'title'} color="textInverse" numberOfLines={2}>
            {content.title}
          </Text>
          {!isCompact && (
            <Text variant="caption" color="textInverseSecondary" numberOfLines={2}>
              {content.cue}
            </Text>
          )}
        </Stack>
      </Row>
      <NextExerciseRow
        label={t(isWork || isLastRest ? 'hiit.clock.next' : 'hiit.clock.then')}
        circuit={circuit}
        round={round + 1}
        showsRest={isWork && !isCompact}
      />
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: {
    padding: spacing.md,
    borderRadius: radius.lg,
    backgroundColor: colors.surfaceInverseInset,
  },
  inset: { paddingHorizontal: spacing.xs },
  fixed: { flexShrink: 0 },
  nextName: { flex: 1 },
}));
