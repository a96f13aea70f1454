import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import GripVertical from 'lucide-react-native/icons/grip-vertical';
import Link from 'lucide-react-native/icons/link';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { useReorderableDrag } from 'react-native-reorderable-list';
import { CautionBadge } from '@/components/exercise/CautionBadge';
import { ExerciseThumbnail } from '@/components/exercise/ExerciseThumbnail';
import { MUSCLES } from '@/content/muscles';
import type { Exercise } from '@/domain/exercise';
import type { PlanItem } from '@/domain/planEditing';
import { getMinutesPerSet } from '@/domain/workoutPlan';
import { useApplication } from '@/hooks/useApplication';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { formatTarget, joinDetails } from '@/i18n/formatTraining';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/layout/Row';
import type { SheetAction } from '@/ui/overlays/ActionSheet';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { layout, radius, size, spacing } from '@/ui/theme/tokens';
import { Touchable } from '@/ui/Touchable';

export const DRAG_DELAY_MS = 200;
/** Below this window width, in points of unscaled text, the name needs the thumbnail's space. */
const THUMBNAIL_MIN_WINDOW_WIDTH = 350;
const HANDLE_WIDTH = 32;
const LINK_SIZE = 22;
const HANDLE_HIT_SLOP = { left: size.minTouchTarget - HANDLE_WIDTH };

export type PlanOverlay = 'targets' | 'move' | 'swap';

type PlanRowProps = {
  item: PlanItem;
  exercise: Exercise;
  isLinkedToPrevious: boolean;
  moveActions: readonly SheetAction[];
  onOpen: (overlay: PlanOverlay) => void;
  onRemove: () => void;
};

export function PlanRow({
  item,
  exercise,
  isLinkedToPrevious,
  moveActions,
  onOpen,
  onRemove,
}: PlanRowProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const { haptics } = useApplication().services;
  const { width, fontScale } = useWindowDimensions();
  const startDrag = useReorderableDrag();
  const { name } = exercise;
  const minutes = item.setCount * getMinutesPerSet(exercise);
  const target = joinDetails([formatTarget(item), t('common.minutes', { minutes })]);
  const supersetLabel = item.supersetId && t('train.plan.superset');
  const reason =
    item.reason &&
    t(`train.reason.${item.reason.kind}`, {
      muscle: MUSCLES[item.reason.muscleId].name.toLowerCase(),
    });

  return (
    <View style={styles.cell}>
      <Card padding="none">
        <Row gap="none" style={styles.row}>
          <Touchable
            aria-label={t('train.plan.move', { name })}
            accessibilityActions={moveActions.map(({ label }) => ({ name: label, label }))}
            onAccessibilityAction={({ nativeEvent }) =>
              moveActions.find(action => action.label === nativeEvent.actionName)?.onPress()
            }
            disabled={moveActions.length === 0}
            hitSlop={HANDLE_HIT_SLOP}
            delayLongPress={DRAG_DELAY_MS}
            onPress={() => onOpen('move')}
            onLongPress={() => {
              haptics.play('selection');
              startDrag();
            }}
            style={styles.handle}
          >
            <Icon icon={GripVertical} color="textSecondary" size={18} />
          </Touchable>
          {width / fontScale >= THUMBNAIL_MIN_WINDOW_WIDTH && (
            <Touchable
              aria-label={t('train.plan.about', { name })}
              onPress={() => navigation.navigate('ExerciseDetail', { exerciseId: exercise.id })}
              style={styles.thumbnail}
            >
              <ExerciseThumbnail exercise={exercise} />
            </Touchable>
          )}
          <Touchable
            feedback="opacity"
            aria-label={t('train.plan.editTargets', {
              name,
              details: joinDetails([target, supersetLabel, reason]),
            })}
            onPress={() => onOpen('targets')}
            style={styles.text}
          >
            <Text variant="label" color={supersetLabel ? 'accentText' : 'textSecondary'} uppercase>
              {supersetLabel ?? t(`terms.exerciseType.${exercise.type}`)}
            </Text>
            <Text variant="bodyStrong">{name}</Text>
            <Text variant="caption">{target}</Text>
            {reason ? (
              <Text variant="caption" color="textSecondary">
                {reason}
              </Text>
            ) : null}
            <CautionBadge exercise={exercise} />
          </Touchable>
          <IconButton
            icon={ArrowLeftRight}
            label={t('train.plan.swap', { name })}
            variant="plain"
            onPress={() => onOpen('swap')}
          />
          <IconButton
            icon={Trash}
            label={t('train.plan.remove', { name })}
            variant="plain"
            onPress={onRemove}
          />
        </Row>
      </Card>
      {isLinkedToPrevious && (
        <View style={styles.link}>
          <Icon icon={Link} color="textOnAccent" size={12} />
        </View>
      )}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  cell: { paddingBottom: layout.listGap, paddingHorizontal: layout.screenPadding },
  row: { minHeight: size.exerciseRow, paddingRight: spacing.xxs },
  handle: {
    width: HANDLE_WIDTH,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  thumbnail: { marginRight: spacing.md },
  text: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs, paddingVertical: spacing.sm },
  // Straddles the gap above the card. Later cells draw over earlier ones, so it belongs to the lower.
  link: {
    position: 'absolute',
    top: -(LINK_SIZE + layout.listGap) / 2,
    left: layout.screenPadding + (HANDLE_WIDTH - LINK_SIZE) / 2 + spacing.sm,
    width: LINK_SIZE,
    height: LINK_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
