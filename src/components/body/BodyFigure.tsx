import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Body, { type ExtendedBodyPart, type Slug } from 'react-native-body-highlighter';
import Svg, { Path } from 'react-native-svg';
import { MUSCLES } from '@/content/muscles';
import type { BodySide, MuscleId } from '@/domain/muscle';
import { useTheme } from '@/ui/theme/useTheme';
import {
  BODY_BOUNDS,
  BODY_VIEW_BOX,
  MUSCLE_GEOMETRY,
  NON_MUSCLE_PARTS,
  type VerticalExtent,
} from './bodyGeometry';
import type { MuscleColors } from './muscleColors';
import { SILHOUETTE_PATHS } from './silhouettePaths';

/** The height of the library's Body at scale 1. */
const LIBRARY_BODY_HEIGHT = 400;

const VARIANTS = {
  /** A filled, outlined silhouette, for the page background. */
  outlined: { inactive: 'bodyInactive', nonMuscle: 'bodyBase' },
  /** Regions only, for a card. */
  plain: { inactive: 'bodyInactive', nonMuscle: 'bodyInactive' },
  onInverse: { inactive: 'bodyOnInverse', nonMuscle: 'bodyOnInverse' },
} as const;

export type BodyFigureProps = {
  side: BodySide;
  /** In points. The width is half of it. */
  height: number;
  muscleColors: MuscleColors;
  variant?: keyof typeof VARIANTS;
  /** Parts outside it are not drawn, because each of their paths is a native view. */
  visibleExtent?: VerticalExtent;
  onMusclePress?: (muscleId: MuscleId) => void;
};

/** Hidden from screen readers, which see one element in an SVG: offer the muscles as text too. */
export function BodyFigure({
  side,
  height,
  muscleColors,
  variant = 'outlined',
  visibleExtent = BODY_BOUNDS,
  onMusclePress,
}: BodyFigureProps): ReactElement {
  const { colors } = useTheme();
  const appearance = VARIANTS[variant];
  const scale = height / BODY_VIEW_BOX.height;
  const width = BODY_VIEW_BOX.width * scale;
  const muscles = Object.values(MUSCLES).filter(muscle => muscle.views.includes(side));
  // Every part is listed, because the library's built-in colour overrides its defaultFill.
  const parts = [
    ...NON_MUSCLE_PARTS.map(part => ({
      slug: part.slug,
      color: colors[appearance.nonMuscle],
      extent: part,
    })),
    ...muscles.map(muscle => ({
      slug: muscle.regionPath as Slug,
      color: colors[muscleColors[muscle.id] ?? appearance.inactive],
      extent: MUSCLE_GEOMETRY[side][muscle.id] ?? BODY_BOUNDS,
    })),
  ];
  const hiddenParts = parts.filter(
    ({ extent }) => extent.bottom < visibleExtent.top || extent.top > visibleExtent.bottom,
  );

  function handlePartPress({ slug }: ExtendedBodyPart) {
    const muscle = muscles.find(({ regionPath }) => regionPath === slug);
    if (muscle) onMusclePress?.(muscle.id);
  }

  return (
    <View
      aria-hidden
      pointerEvents={onMusclePress ? 'auto' : 'none'}
      testID={`body-${side}`}
      style={{ width, height }}
    >
      {variant === 'outlined' && (
        <Svg
          width={width}
          height={height}
          viewBox={`${side === 'front' ? 0 : BODY_VIEW_BOX.width} 0 ${BODY_VIEW_BOX.width} ${BODY_VIEW_BOX.height}`}
        >
          <Path
            d={SILHOUETTE_PATHS[side]}
            fill={colors.bodyBase}
            stroke={colors.bodyOutline}
            strokeWidth={1 / scale}
          />
        </Svg>
      )}
      <View style={StyleSheet.absoluteFill}>
        <Body
          side={side}
          scale={height / LIBRARY_BODY_HEIGHT}
          data={parts}
          hiddenParts={hiddenParts.map(part => part.slug)}
          border="none"
          onBodyPartPress={handlePartPress}
        />
      </View>
    </View>
  );
}
