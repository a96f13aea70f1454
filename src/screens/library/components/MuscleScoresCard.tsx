import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BodyPair } from '@/components/body/BodyPair';
import { getMuscleRoleColors } from '@/components/body/muscleColors';
import { MUSCLES } from '@/content/muscles';
import { listExerciseMuscles, listPrimaryMuscleIds, type Exercise } from '@/domain/exercise';
import { LIMITS } from '@/domain/limits';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { useIsNarrowWindow } from '@/ui/layout/useIsNarrowWindow';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

type MuscleScoresCardProps = { exercise: Exercise };

export function MuscleScoresCard({ exercise }: MuscleScoresCardProps): ReactElement | null {
  const { t } = useTranslation();
  // The score bars need the width on a small phone.
  const bodyHeight = useIsNarrowWindow() ? 80 : 116;
  const muscles = listExerciseMuscles(exercise);
  if (muscles.length === 0) return null;

  const muscleColors = getMuscleRoleColors(
    listPrimaryMuscleIds(exercise),
    muscles.map(muscle => muscle.muscleId),
  );
  return (
    <Card padding="md">
      <Row>
        <BodyPair height={bodyHeight} muscleColors={muscleColors} />
        <Stack gap="xxs" flex={1} style={styles.scores}>
          {muscles.map(({ muscleId, score, role }) => (
            <Row
              key={muscleId}
              accessible
              aria-label={t('exerciseDetail.muscleScore', {
                muscle: MUSCLES[muscleId].name,
                role: t(`exerciseDetail.role.${role}`),
                score,
              })}
            >
              <Text
                variant={role === 'primary' ? 'captionStrong' : 'caption'}
                color={role === 'primary' ? 'textPrimary' : 'textSecondary'}
                style={styles.name}
              >
                {MUSCLES[muscleId].name}
              </Text>
              <ProgressBar
                progress={score / LIMITS.muscleScore.max}
                color={muscleColors[muscleId]}
                style={styles.bar}
              />
              <Text variant="captionStrong" align="right" tabular style={styles.score}>
                {score}
              </Text>
            </Row>
          ))}
          <Text variant="label" color="textSecondary" style={styles.note}>
            {t('exerciseDetail.scoreNote')}
          </Text>
        </Stack>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  scores: { paddingRight: spacing.xs },
  name: { minWidth: 76, flexShrink: 0 },
  bar: { flex: 1 },
  score: { minWidth: 26, flexShrink: 0 },
  note: { marginTop: spacing.xs },
});
