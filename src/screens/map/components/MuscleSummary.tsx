import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { TrainingState } from '@/application/trainingState';
import { describeReadiness, describeVolume } from '@/components/body/muscleStatus';
import { findMuscleCautions } from '@/domain/cautions';
import type { MuscleId } from '@/domain/muscle';
import { computeHoursUntilReady, HIGH_READINESS_THRESHOLD } from '@/domain/readiness';
import { useStoreValue } from '@/hooks/useStoreValue';
import { useVolumeTargets } from '@/hooks/useTrainingState';
import { formatInjury } from '@/i18n/formatTraining';
import { i18n } from '@/i18n/i18n';
import { Banner } from '@/ui/Banner';
import { Row } from '@/ui/layout/Row';
import { MeterCard } from './MeterCard';

const HOURS_PER_DAY = 24;
/** The volume bar runs past the band by this factor, so that a count over it shows. */
const VOLUME_SCALE_RATIO = 1.25;

function formatRecoveryTime(hourCount: number, hasCaution: boolean): string {
  if (hourCount === 0) {
    return i18n.t(hasCaution ? 'muscleSheet.readyWithCaution' : 'muscleSheet.readyNow');
  }
  const days = Math.floor(hourCount / HOURS_PER_DAY);
  const hours = hourCount % HOURS_PER_DAY;
  if (days === 0) {
    return i18n.t('muscleSheet.readyInHours', { hours });
  }
  return hours === 0
    ? i18n.t('muscleSheet.readyInDays', { days })
    : i18n.t('muscleSheet.readyInDaysAndHours', { days, hours });
}

type MuscleSummaryProps = { muscleId: MuscleId; trainingState: TrainingState };

export function MuscleSummary({ muscleId, trainingState }: MuscleSummaryProps): ReactElement {
  const { t } = useTranslation();
  const { readinessInput } = trainingState;
  const readiness = trainingState.readiness[muscleId];
  const hardSetCount = trainingState.weeklyVolume[muscleId];
  const target = useVolumeTargets()[muscleId];
  const cautions = findMuscleCautions(muscleId, useStoreValue('injuries'));
  const hoursUntilReady = useMemo(
    () => computeHoursUntilReady(muscleId, readinessInput),
    [muscleId, readinessInput],
  );

  return (
    <>
      <Row align="stretch">
        <MeterCard
          title={t('muscleSheet.readiness')}
          status={describeReadiness(muscleId, readiness)}
          caption={formatRecoveryTime(hoursUntilReady, cautions.length > 0)}
          value={readiness}
          maxValue={100}
          target={{ min: HIGH_READINESS_THRESHOLD, max: HIGH_READINESS_THRESHOLD }}
        />
        <MeterCard
          title={t('muscleSheet.hardSets')}
          status={describeVolume(hardSetCount, target)}
          caption={t('muscleSheet.target', { minSets: target.minSets, maxSets: target.maxSets })}
          value={hardSetCount}
          maxValue={Math.max(hardSetCount, target.maxSets * VOLUME_SCALE_RATIO)}
          target={{ min: target.minSets, max: target.maxSets }}
        />
      </Row>
      {cautions.length > 0 && (
        <Banner
          variant="caution"
          title={t('common.cautionBadge', {
            areas: cautions.map(formatInjury).join(', ').toLowerCase(),
          })}
          message={t('muscleSheet.cautionMessage')}
        />
      )}
    </>
  );
}
