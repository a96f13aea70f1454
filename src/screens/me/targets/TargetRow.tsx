import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyThumbnail } from '@/components/body/BodyThumbnail';
import { MUSCLES } from '@/content/muscles';
import { DEFAULT_VOLUME_BAND, isSameBand, type VolumeTarget } from '@/domain/volume';
import { Badge } from '@/ui/Badge';
import { ListRow } from '@/ui/ListRow';
import { Stat } from '@/ui/Stat';

type TargetRowProps = { target: VolumeTarget; onPress: () => void };

export function TargetRow({ target, onPress }: TargetRowProps): ReactElement {
  const { t } = useTranslation();
  const { name } = MUSCLES[target.muscleId];
  const isCustom = !isSameBand(target, DEFAULT_VOLUME_BAND);
  return (
    <ListRow
      leading={<BodyThumbnail primaryMuscles={[target.muscleId]} />}
      title={name}
      aria-label={t('volumeTargets.rowLabel', { name, ...target })}
      badge={isCustom && <Badge variant="accentSubtle" label={t('volumeTargets.mixed')} />}
      trailing={<Stat size="small" value={t('volumeTargets.band', target)} />}
      showChevron
      onPress={onPress}
    />
  );
}
