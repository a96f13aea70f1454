import Check from 'lucide-react-native/icons/check';
import Plus from 'lucide-react-native/icons/plus';
import { useMemo, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { readWeakPoints } from '@/application/progress';
import { MAIN_LIFT_EXERCISE_IDS, MAIN_LIFTS, type MainLift } from '@/domain/weakPoints';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useFocusedStoreValue } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { Card } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { ChipRow } from '@/ui/ChipRow';
import { Text } from '@/ui/Text';
import { formatLiftRatio } from './formatLiftRatio';
import { WeakPointCard } from './WeakPointCard';

type StatusCardProps = { title: string; detail: string; children?: ReactNode };
type LiftChipProps = { lift: MainLift; isLogged: boolean };

function StatusCard({ title, detail, children }: StatusCardProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Card gap="xs">
      <Text variant="label" color="textSecondary" uppercase>
        {t('progress.weakPoints.title')}
      </Text>
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text variant="caption" color="textSecondary">
        {detail}
      </Text>
      {children}
    </Card>
  );
}

function LiftChip({ lift, isLogged }: LiftChipProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const name = t(`progress.weakPoints.lift.${lift}`);
  const exerciseId = MAIN_LIFT_EXERCISE_IDS[lift];
  return (
    <Chip
      label={name}
      aria-label={t(`progress.weakPoints.${isLogged ? 'logged' : 'missing'}`, { lift: name })}
      icon={isLogged ? Check : Plus}
      selected={isLogged}
      variant="subtle"
      onPress={() => navigation.navigate('ExerciseDetail', { exerciseId })}
    />
  );
}

export function WeakPointsSection(): ReactNode {
  const { t } = useTranslation();
  const history = useFocusedStoreValue('history');
  const today = useToday();
  const analysis = useMemo(() => readWeakPoints(history, today), [history, today]);
  if (analysis.status === 'locked') {
    return (
      <StatusCard
        title={t('progress.weakPoints.locked')}
        detail={t('progress.weakPoints.lockedDetail')}
      >
        <ChipRow>
          {MAIN_LIFTS.map(lift => (
            <LiftChip key={lift} lift={lift} isLogged={!analysis.missingLifts.includes(lift)} />
          ))}
        </ChipRow>
      </StatusCard>
    );
  }
  if (analysis.weakPoints.length === 0) {
    return (
      <StatusCard
        title={t('progress.weakPoints.balanced')}
        detail={analysis.ratios.map(formatLiftRatio).join('\n')}
      />
    );
  }
  return analysis.weakPoints.map(weakPoint => (
    <WeakPointCard key={weakPoint.lift} weakPoint={weakPoint} />
  ));
}
