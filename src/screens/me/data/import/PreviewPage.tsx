import { FlashList } from '@shopify/flash-list';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportPreview } from '@/application/import/importPreview';
import type { ImportReport } from '@/application/import/runImport';
import type { Exercise } from '@/domain/exercise';
import type { WeightUnit } from '@/domain/units';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { EmptyState } from '@/ui/EmptyState';
import { ListGroupItem } from '@/ui/ListGroupItem';
import { Text } from '@/ui/Text';
import { layout } from '@/ui/theme/tokens';
import { ImportPage } from './ImportPage';
import { MatchRow } from './MatchRow';
import { PreviewHeader } from './PreviewHeader';
import { ProgressPage } from './ProgressPage';
import { SkippedRows } from './SkippedRows';
import { useImportRun } from './useImportRun';

type PreviewPageProps = {
  preview: ImportPreview;
  onCancel: () => void;
  onImported: (report: ImportReport) => void;
};

export function PreviewPage({ preview, onCancel, onImported }: PreviewPageProps): ReactElement {
  const { t } = useTranslation();
  const [unit, setUnit] = useState<WeightUnit>();
  const [confirmedMatches, setConfirmedMatches] = useState(new Map<string, Exercise>());
  const { progress, hasFailed, startImport } = useImportRun(preview, onImported);
  const { workouts, unknownExercises } = preview;

  function setMatch(name: string, exercise: Exercise | undefined): void {
    const matches = new Map(confirmedMatches);
    if (exercise) {
      matches.set(name, exercise);
    } else {
      matches.delete(name);
    }
    setConfirmedMatches(matches);
  }

  if (workouts.length === 0) {
    return (
      <ImportPage>
        <EmptyState
          icon={CircleCheck}
          title={t('csvImport.nothingNewTitle')}
          message={t('csvImport.duplicates', { count: preview.duplicateCount })}
          action={{ label: t('common.ok'), onPress: onCancel }}
        />
        <SkippedRows problems={preview.skippedRows} />
      </ImportPage>
    );
  }
  if (progress !== undefined) {
    return <ProgressPage progress={progress} workoutCount={workouts.length} />;
  }
  const isUnitMissing = preview.isUnitRequired && !unit;
  return (
    <ImportPage
      scroll={false}
      footer={
        <>
          {hasFailed && <Banner variant="error" message={t('csvImport.failed')} />}
          {isUnitMissing && (
            <Text variant="caption" color="textSecondary" align="center">
              {t('csvImport.unitHint')}
            </Text>
          )}
          <Button
            label={t('csvImport.confirm', { count: workouts.length })}
            disabled={isUnitMissing}
            onPress={() => startImport({ unit: unit ?? 'kg', confirmedMatches })}
          />
        </>
      }
    >
      <FlashList
        data={unknownExercises}
        extraData={confirmedMatches}
        keyExtractor={unknownExercise => unknownExercise.name}
        contentContainerStyle={styles.list}
        ListHeaderComponent={<PreviewHeader preview={preview} unit={unit} onUnitChange={setUnit} />}
        renderItem={({ item, index }) => (
          <ListGroupItem isFirst={index === 0} isLast={index === unknownExercises.length - 1}>
            <MatchRow
              unknownExercise={item}
              match={confirmedMatches.get(item.name)}
              onChange={exercise => setMatch(item.name, exercise)}
            />
          </ListGroupItem>
        )}
      />
    </ImportPage>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: layout.screenPadding, paddingBottom: layout.screenPadding },
});
