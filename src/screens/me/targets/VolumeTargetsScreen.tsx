import { FlashList } from '@shopify/flash-list';
import Target from 'lucide-react-native/icons/target';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DetailScreen } from '@/components/DetailScreen';
import { useSave } from '@/components/useSave';
import { useUndoToast } from '@/components/useUndoToast';
import { MUSCLES } from '@/content/muscles';
import { MUSCLE_IDS, type MuscleId } from '@/domain/muscle';
import {
  DEFAULT_VOLUME_BAND,
  findCommonBand,
  resolveVolumeTargets,
  setVolumeBand,
  type VolumeBand,
} from '@/domain/volume';
import { useApplication } from '@/hooks/useApplication';
import { useStoreValue } from '@/hooks/useStoreValue';
import { Stack } from '@/ui/layout/Stack';
import { useListContentStyle } from '@/ui/layout/useListContentStyle';
import { ListGroup } from '@/ui/ListGroup';
import { ListGroupItem } from '@/ui/ListGroupItem';
import { ListRow } from '@/ui/ListRow';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';
import { layout } from '@/ui/theme/tokens';
import { TargetRow } from './TargetRow';
import { useTargetSummary } from './useTargetSummary';
import { VolumeBandDialog } from './VolumeBandDialog';

export function VolumeTargetsScreen(): ReactElement {
  const { t } = useTranslation();
  const { updateValue } = useApplication().stores.volumeTargets;
  const save = useSave();
  const showUndoToast = useUndoToast();
  const contentStyle = useListContentStyle();
  const summary = useTargetSummary();
  const customTargets = useStoreValue('volumeTargets');
  const targets = resolveVolumeTargets(customTargets);
  const [selection, setSelection] = useState<MuscleId | 'all'>();
  const closeDialog = () => setSelection(undefined);

  const saveBand = (muscleIds: readonly MuscleId[], band: VolumeBand) =>
    save(() => updateValue(value => setVolumeBand(value, muscleIds, band)));

  function saveBandOfAllMuscles(band: VolumeBand, message: string) {
    if (!saveBand(MUSCLE_IDS, band)) return;
    closeDialog();

    showUndoToast(message, () => updateValue(() => customTargets));
  }

  const resetAction = {
    label: t('volumeTargets.reset'),
    onPress: () => saveBandOfAllMuscles(DEFAULT_VOLUME_BAND, t('volumeTargets.resetToast')),
  };

  return (
    <DetailScreen
      scroll={false}
      title={t('volumeTargets.screenTitle')}
      caption={t('volumeTargets.caption')}
    >
      <FlashList
        data={MUSCLE_IDS.map(muscleId => targets[muscleId])}
        keyExtractor={target => target.muscleId}
        contentContainerStyle={contentStyle}
        ListHeaderComponent={
          <Stack style={styles.header}>
            <Text color="textSecondary">
              {t('volumeTargets.introduction', DEFAULT_VOLUME_BAND)}
            </Text>
            <ListGroup>
              <ListRow
                icon={Target}
                title={t('volumeTargets.allMuscles')}
                value={summary}
                onPress={() => setSelection('all')}
              />
            </ListGroup>
            <SectionHeader
              variant="label"
              title={t('volumeTargets.muscles')}
              action={customTargets.length > 0 ? resetAction : undefined}
            />
          </Stack>
        }
        renderItem={({ item, index }) => (
          <ListGroupItem
            isFirst={index === 0}
            isLast={index === MUSCLE_IDS.length - 1}
            separatorInset="thumbnail"
          >
            <TargetRow target={item} onPress={() => setSelection(item.muscleId)} />
          </ListGroupItem>
        )}
      />
      {selection === 'all' && (
        <VolumeBandDialog
          title={t('volumeTargets.allMuscles')}
          band={findCommonBand(customTargets) ?? DEFAULT_VOLUME_BAND}
          onSave={band => saveBandOfAllMuscles(band, t('volumeTargets.allSavedToast'))}
          onClose={closeDialog}
        />
      )}
      {selection && selection !== 'all' && (
        <VolumeBandDialog
          title={MUSCLES[selection].name}
          band={targets[selection]}
          onSave={band => saveBand([selection], band) && closeDialog()}
          onClose={closeDialog}
        />
      )}
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: layout.cardGap },
});
