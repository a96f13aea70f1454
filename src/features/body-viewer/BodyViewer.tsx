import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useShallow } from 'zustand/react/shallow';
import type { MuscleStatus } from '@/components/body/muscleStatus';
import { mapMuscles, MUSCLE_IDS, type MuscleId, type PerMuscle } from '@/domain/muscle';
import { LoadingState } from '@/ui/LoadingState';
import { useTheme } from '@/ui/theme/useTheme';
import { BodyCanvas } from './BodyCanvas';
import { pickMuscle } from './musclePicking';
import type { Viewport, ViewportPoint } from './orbitCamera';
import { PressedLabel, type PressedMuscle } from './PressedLabel';
import { useBodyModel } from './useBodyModel';
import { DRAG_START_DISTANCE, useOrbitControls } from './useOrbitControls';
import { ViewerOverlay } from './ViewerOverlay';

/** A held touch shows the muscle's label, and still selects when it is released. */
const MAX_TAP_DURATION_MS = 60_000;

export type BodyViewerProps = {
  statuses: PerMuscle<MuscleStatus>;
  viewport: Viewport;
  onMusclePress: (muscleId: MuscleId) => void;
};

function getFillColors(statuses: PerMuscle<MuscleStatus>) {
  return mapMuscles(muscleId => statuses[muscleId].fillColor);
}

export function BodyViewer({ statuses, viewport, onMusclePress }: BodyViewerProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const model = useBodyModel();
  const { orbit, orbitGesture, zoomIn, zoomOut, resetOrbit } = useOrbitControls(viewport.height);
  const [pressedMuscle, setPressedMuscle] = useState<PressedMuscle>();
  const pressedMuscleId = pressedMuscle?.muscleId;
  // `statuses` changes every minute, and only a change of colour needs a frame.
  const muscleColors = useShallow(getFillColors)(statuses);
  const appearance = useMemo(
    () => ({ colors, muscleColors, pressedMuscleId }),
    [colors, muscleColors, pressedMuscleId],
  );

  if (!model) {
    return <LoadingState label={t('bodyViewer.loading')} />;
  }

  const findMuscle = (point: ViewportPoint) => pickMuscle(model, orbit.get(), viewport, point);
  const tapGesture = Gesture.Tap()
    .withTestId('body-tap')
    .runOnJS(true)
    .maxDistance(DRAG_START_DISTANCE)
    .maxDuration(MAX_TAP_DURATION_MS)
    .onBegin(({ x, y }) => {
      const muscleId = findMuscle({ x, y });
      setPressedMuscle(muscleId && { muscleId, point: { x, y } });
    })
    .onStart(point => {
      const muscleId = findMuscle(point);
      if (muscleId) onMusclePress(muscleId);
    })
    .onFinalize(() => setPressedMuscle(undefined));

  return (
    <View style={StyleSheet.absoluteFill}>
      <GestureDetector gesture={Gesture.Race(orbitGesture, tapGesture)}>
        <View
          accessible
          role="img"
          aria-label={t('bodyViewer.label')}
          accessibilityHint={t('bodyViewer.actionsHint')}
          accessibilityActions={MUSCLE_IDS.map(muscleId => ({
            name: muscleId,
            label: statuses[muscleId].accessibilityLabel,
          }))}
          onAccessibilityAction={event => onMusclePress(event.nativeEvent.actionName as MuscleId)}
          collapsable={false}
        >
          <BodyCanvas
            key={`${viewport.width}x${viewport.height}`}
            model={model}
            orbit={orbit}
            appearance={appearance}
            viewport={viewport}
          />
        </View>
      </GestureDetector>
      <ViewerOverlay onZoomIn={zoomIn} onZoomOut={zoomOut} onReset={resetOrbit} />
      {pressedMuscle && (
        <PressedLabel
          {...pressedMuscle}
          status={statuses[pressedMuscle.muscleId]}
          viewport={viewport}
        />
      )}
    </View>
  );
}
