import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SECOND_MS } from '@/domain/calendar';
import {
  countRemainingSeconds,
  getOffset,
  type HiitClock,
  type HiitPhase,
} from '@/domain/hiitClock';
import { useCurrentTime } from '@/hooks/useCurrentTime';
import { ProgressRing } from '@/ui/ProgressRing';
import { Text } from '@/ui/Text';
import { size } from '@/ui/theme/tokens';
import { PHASE_COLORS } from './phaseColors';

const RING_FRAME_MS = 50;
const DIGIT_SIZE_RATIO = 0.38;

type PhaseRingProps = { clock: HiitClock; phase: HiitPhase; diameter: number };

/** A leaf component, since it renders on every frame. */
function PhaseRing({ clock, phase, diameter }: PhaseRingProps): ReactElement {
  const isAnimated = !useReducedMotion() && clock.runningSince !== null;
  const offsetMs = getOffset(clock, useCurrentTime(isAnimated ? RING_FRAME_MS : SECOND_MS));
  return (
    <ProgressRing
      progress={(phase.endOffsetMs - offsetMs) / (phase.endOffsetMs - phase.startOffsetMs)}
      size={diameter}
      strokeWidth={Math.round((diameter * size.countdownRingStroke) / size.countdownRing)}
      color={PHASE_COLORS[phase.kind]}
    />
  );
}

type PhaseCountdownProps = { clock: HiitClock; phase: HiitPhase; offsetMs: number };

/** Fills the free height of the screen, and scales the ring and the digits to it. */
export function PhaseCountdown({ clock, phase, offsetMs }: PhaseCountdownProps): ReactElement {
  const { t } = useTranslation();
  const [diameter, setDiameter] = useState<number>(size.countdownRing);
  const seconds = countRemainingSeconds(offsetMs, phase.endOffsetMs);
  const phaseName = t(`hiit.clock.phase.${phase.kind}`);
  const fontSize = Math.round(diameter * DIGIT_SIZE_RATIO);
  const isPaused = clock.runningSince === null;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(phaseName);
  }, [phaseName, phase.round]);

  return (
    <View
      style={styles.area}
      onLayout={({ nativeEvent: { layout } }) =>
        setDiameter(Math.floor(Math.min(layout.width, layout.height, size.countdownRing)))
      }
    >
      <View style={styles.layer}>
        <PhaseRing clock={clock} phase={phase} diameter={diameter} />
      </View>
      <View accessible role="timer" style={styles.layer}>
        <Text variant="title" color={PHASE_COLORS[phase.kind]} uppercase>
          {phaseName}
        </Text>
        <Text
          variant="displayLarge"
          color={isPaused ? 'textInverseSecondary' : 'textInverse'}
          tabular
          allowFontScaling={false}
          style={[styles.digits, { fontSize, lineHeight: Math.round(fontSize * 1.1) }]}
        >
          {seconds}
        </Text>
        <Text variant="headline" color={isPaused ? 'textInverse' : 'textInverseSecondary'}>
          {isPaused ? t('hiit.clock.paused') : t('hiit.clock.secondUnit', { count: seconds })}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1 },
  layer: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
  digits: { letterSpacing: -2 },
});
