import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { adjustRest, cancelHold, completeHold, skipRest } from '@/domain/activeWorkout';
import type { Timestamp } from '@/domain/calendar';
import type { ActiveWorkout, RestTimer } from '@/domain/workout';
import { REST_STEP_SEC } from '@/features/runner/timers/restStep';
import { useCountdown } from '@/features/runner/timers/useCountdown';
import { useActiveWorkout } from '@/features/runner/useActiveWorkout';
import { useApplication } from '@/hooks/useApplication';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout/Row';
import { ProgressRing } from '@/ui/ProgressRing';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, size, spacing } from '@/ui/theme/tokens';

type TimerAction = {
  label: string;
  description: string;
  update: (workout: ActiveWorkout, now: Timestamp) => ActiveWorkout;
};

type CountdownReadoutProps = { timer: RestTimer; label: string };

function CountdownReadout({ timer, label }: CountdownReadoutProps): ReactElement {
  const styles = useStyles();
  const { text, remainingFraction } = useCountdown(timer);
  return (
    <Row accessible role="timer" aria-label={`${label} ${text}`} flex={1}>
      <ProgressRing progress={remainingFraction} size={30} />
      <Row align="baseline" gap="xs" flex={1}>
        <Text variant="title" color="textInverse" tabular style={styles.time}>
          {text}
        </Text>
        <Text variant="caption" color="textInverseSecondary" numberOfLines={1}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

/** The countdown of the rest or of a timed set, with its controls. */
export const TimerPill = memo(function TimerPill(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const { services, stores } = useApplication();
  const holdTimer = useActiveWorkout(workout => workout.holdTimer);
  const restTimer = useActiveWorkout(workout => workout.restTimer);
  const timer = holdTimer ?? restTimer;
  if (!timer) {
    return null;
  }
  const step = { seconds: REST_STEP_SEC };
  const holdActions: TimerAction[] = [
    {
      label: t('common.cancel'),
      description: t('runner.timer.cancelHoldLabel'),
      update: cancelHold,
    },
    {
      label: t('runner.timer.stop'),
      description: t('runner.timer.stopLabel'),
      update: completeHold,
    },
  ];
  const restActions: TimerAction[] = [
    {
      label: t('runner.timer.shorten', step),
      description: t('runner.timer.shortenLabel', step),
      update: (workout, now) => adjustRest(workout, -REST_STEP_SEC, now),
    },
    {
      label: t('runner.timer.extend', step),
      description: t('runner.timer.extendLabel', step),
      update: (workout, now) => adjustRest(workout, REST_STEP_SEC, now),
    },
    { label: t('runner.timer.skip'), description: t('runner.timer.skipLabel'), update: skipRest },
  ];

  return (
    <View style={styles.pill}>
      <CountdownReadout
        timer={timer}
        label={t(holdTimer ? 'runner.timer.hold' : 'runner.timer.rest')}
      />
      {(holdTimer ? holdActions : restActions).map(({ label, description, update }) => (
        <Button
          key={label}
          label={label}
          aria-label={description}
          variant="onInverse"
          size="small"
          style={styles.button}
          onPress={() => {
            services.haptics.play('selection');
            stores.activeWorkout.updateWorkout(workout =>
              update(workout, services.clock.getTime()),
            );
          }}
        />
      ))}
    </View>
  );
});

const useStyles = createThemedStyles(({ colors }) => ({
  pill: {
    minHeight: size.restTimer,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.md,
    paddingRight: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.surfaceInverse,
  },
  time: { flexShrink: 0 },
  button: { minWidth: size.minTouchTarget, paddingHorizontal: 10 },
}));
