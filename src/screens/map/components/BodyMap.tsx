import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { BodyFigure } from '@/components/body/BodyFigure';
import type { MuscleStatus } from '@/components/body/muscleStatus';
import { mapMuscles, type BodySide, type MuscleId, type PerMuscle } from '@/domain/muscle';
import { clamp } from '@/domain/numberRange';
import { getMinMapHeight, layOutMap } from '@/screens/map/calloutLayout';
import { layout, MAX_FONT_SCALE } from '@/ui/theme/tokens';
import { LeaderLines } from './LeaderLines';
import { MuscleCallout } from './MuscleCallout';

type BodyMapProps = {
  side: BodySide;
  statuses: PerMuscle<MuscleStatus>;
  onMusclePress: (muscleId: MuscleId) => void;
};

/** Fills the page's free height, and makes the page scroll when the callouts need more. */
export function BodyMap({ side, statuses, onMusclePress }: BodyMapProps): ReactElement {
  const window = useWindowDimensions();
  const [measuredHeight, setMeasuredHeight] = useState(0);
  const fontScale = clamp(window.fontScale, { min: 1, max: MAX_FONT_SCALE });
  const minHeight = getMinMapHeight(fontScale);
  const width = window.width - 2 * layout.screenPadding;
  const height = Math.max(minHeight, measuredHeight);
  const { figure, callouts } = layOutMap(side, { width, height, fontScale });

  return (
    <View
      onLayout={event => setMeasuredHeight(event.nativeEvent.layout.height)}
      style={[styles.map, { minHeight }, measuredHeight === 0 && styles.unmeasured]}
    >
      {/* The figure's empty margin would otherwise take touches from the controls above it. */}
      <View style={styles.figureClip}>
        <View style={[styles.figure, { left: figure.left, top: figure.top }]}>
          <BodyFigure
            side={side}
            height={figure.height}
            muscleColors={mapMuscles(muscleId => statuses[muscleId].fillColor)}
            onMusclePress={onMusclePress}
          />
        </View>
      </View>
      <LeaderLines callouts={callouts} width={width} height={height} />
      {callouts.map(callout => (
        <MuscleCallout
          key={callout.muscleId}
          callout={callout}
          status={statuses[callout.muscleId]}
          onPress={() => onMusclePress(callout.muscleId)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  map: { flexGrow: 1 },
  unmeasured: { opacity: 0 },
  figureClip: { flexGrow: 1, overflow: 'hidden' },
  figure: { position: 'absolute' },
});
