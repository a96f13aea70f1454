import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { BodyPair } from '@/components/body/BodyPair';
import { getMuscleRoleColors } from '@/components/body/muscleColors';
import { listPrimaryMuscleIds } from '@/domain/exercise';
import { computeFocusReadiness, findMostRecoveredFocus } from '@/domain/focus';
import { generateSession } from '@/domain/session-builder/generateSession';
import { createFocusRequest } from '@/domain/session-builder/requests';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { formatFocus } from '@/screens/train/formatFocus';
import { formatPlanSummary } from '@/screens/train/formatPlanSummary';
import { useBuilderContext } from '@/screens/train/useBuilderContext';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';

const BODY_WIDTH_RATIO = 0.3;

/** Proposes the most recovered focus, with the time and equipment of the last generated session. */
export function ProposedSessionCard(): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const context = useBuilderContext();
  const { width } = useWindowDimensions();
  const today = useToday();
  const lastInputs = useStoreValue('builderInputs');
  const { getExercise } = useStoreValue('catalog');
  const focus = findMostRecoveredFocus(context.readiness);
  const inputs = useMemo(() => ({ ...lastInputs, focus }), [lastInputs, focus]);
  const { exercises } = useMemo(
    () => generateSession(createFocusRequest(inputs, context, today)),
    [inputs, context, today],
  );
  const muscleIds = exercises.flatMap(({ exerciseId }) =>
    listPrimaryMuscleIds(getExercise(exerciseId)),
  );
  const hasSession = exercises.length > 0;

  return (
    <Card variant="inverse" gap="md">
      <Row>
        <Stack gap="xxs" flex={1}>
          <Text variant="label" color="accentOnInverse" uppercase>
            {t('train.hub.proposalLabel')}
          </Text>
          <Text variant="titleLarge" color="textInverse">
            {formatFocus(focus)}
          </Text>
          <Text variant="caption" color="textInverseSecondary">
            {t('train.hub.proposalReadiness', {
              readiness: computeFocusReadiness(focus, context.readiness),
            })}
          </Text>
          {hasSession && (
            <Text variant="caption" color="textInverseSecondary">
              {formatPlanSummary(exercises, getExercise)}
            </Text>
          )}
        </Stack>
        <BodyPair
          height={Math.round(width * BODY_WIDTH_RATIO)}
          variant="onInverse"
          muscleColors={getMuscleRoleColors(muscleIds, [], true)}
        />
      </Row>
      <Button
        label={t(hasSession ? 'train.hub.openProposal' : 'train.hub.openBuilder')}
        size="medium"
        onPress={() =>
          hasSession
            ? navigation.navigate('GeneratedSession', { inputs })
            : navigation.navigate('SessionBuilder', { focus })
        }
      />
    </Card>
  );
}
