import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findExerciseCautions } from '@/domain/cautions';
import { useStoreValue } from '@/hooks/useStoreValue';
import { formatInjuryAreas } from '@/i18n/formatTraining';
import { Banner } from '@/ui/Banner';

type PlanCautionBannerProps<Item> = { items: readonly Item[]; onSwap: (item: Item) => void };

/** Warns about the first item that conflicts with an active injury, and offers to swap it. */
export function PlanCautionBanner<Item extends { exerciseId: string }>({
  items,
  onSwap,
}: PlanCautionBannerProps<Item>): ReactElement | null {
  const { t } = useTranslation();
  const injuries = useStoreValue('injuries');
  const { getExercise } = useStoreValue('catalog');
  const findCautions = (item: Item) => findExerciseCautions(getExercise(item.exerciseId), injuries);
  const [item, ...otherItems] = items.filter(candidate => findCautions(candidate).length > 0);
  if (!item) {
    return null;
  }
  return (
    <Banner
      variant="caution"
      title={t('train.plan.caution', {
        name: getExercise(item.exerciseId).name,
        areas: formatInjuryAreas(findCautions(item)).toLowerCase(),
      })}
      message={
        otherItems.length > 0
          ? t('train.plan.moreCautions', { count: otherItems.length })
          : undefined
      }
      action={{ label: t('train.plan.swapAction'), onPress: () => onSwap(item) }}
    />
  );
}
