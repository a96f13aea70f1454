import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { BodyThumbnail } from '@/components/body/BodyThumbnail';
import { SelectionMark } from '@/components/exercise/SelectionMark';
import { getReadinessColors } from '@/components/statusColors';
import { MUSCLES } from '@/content/muscles';
import { MUSCLE_IDS, type MuscleId, type PerMuscle } from '@/domain/muscle';
import { ModalScreen } from '@/ui/layout/ModalScreen';
import { ListGroup } from '@/ui/ListGroup';
import { ListRow } from '@/ui/ListRow';
import { PageModal } from '@/ui/overlays/PageModal';

type MusclePickerModalProps = {
  visible: boolean;
  selectedMuscleId: MuscleId | undefined;
  readiness: PerMuscle<number>;
  onClose: () => void;
  /** Called after `onClose`. */
  onPick: (muscleId: MuscleId) => void;
};

export function MusclePickerModal({
  visible,
  selectedMuscleId,
  readiness,
  onClose,
  onPick,
}: MusclePickerModalProps): ReactElement {
  const { t } = useTranslation();
  return (
    <PageModal visible={visible} onClose={onClose}>
      <ModalScreen
        title={t('train.builder.specificMuscle')}
        closeLabel={t('common.close')}
        onClose={onClose}
      >
        <ListGroup separatorInset="thumbnail">
          {MUSCLE_IDS.map(muscleId => (
            <ListRow
              key={muscleId}
              role="radio"
              aria-checked={muscleId === selectedMuscleId}
              title={MUSCLES[muscleId].name}
              subtitle={t('train.builder.muscleReadiness', { readiness: readiness[muscleId] })}
              leading={
                <BodyThumbnail
                  primaryMuscles={[muscleId]}
                  color={getReadinessColors(readiness[muscleId]).fill}
                />
              }
              trailing={<SelectionMark isSelected={muscleId === selectedMuscleId} />}
              onPress={() => {
                onClose();
                onPick(muscleId);
              }}
            />
          ))}
        </ListGroup>
      </ModalScreen>
    </PageModal>
  );
}
