import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { MUSCLES } from '@/content/muscles';
import { EQUIPMENT, EXERCISE_TYPES } from '@/domain/exercise';
import type { ExerciseFilter } from '@/domain/exerciseFilter';
import { MUSCLE_IDS } from '@/domain/muscle';
import { SearchField } from '@/ui/inputs/SearchField';
import { layout, spacing } from '@/ui/theme/tokens';
import { FilterChip } from './FilterChip';

type ExerciseFilterBarProps = {
  filter: ExerciseFilter;
  onChange: (filter: ExerciseFilter) => void;
};

export function ExerciseFilterBar({ filter, onChange }: ExerciseFilterBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      <View style={styles.search}>
        <SearchField
          label={t('library.search')}
          clearLabel={t('library.clearSearch')}
          value={filter.query}
          onChangeText={query => onChange({ ...filter, query })}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      >
        <FilterChip
          label={t('library.filter.muscleId')}
          options={MUSCLE_IDS}
          formatOption={muscleId => MUSCLES[muscleId].name}
          value={filter.muscleId}
          onChange={muscleId => onChange({ ...filter, muscleId })}
        />
        <FilterChip
          label={t('library.filter.type')}
          options={EXERCISE_TYPES}
          formatOption={type => t(`terms.exerciseType.${type}`)}
          value={filter.type}
          onChange={type => onChange({ ...filter, type })}
        />
        <FilterChip
          label={t('library.filter.equipment')}
          options={EQUIPMENT}
          formatOption={equipment => t(`terms.equipment.${equipment}`)}
          value={filter.equipment}
          onChange={equipment => onChange({ ...filter, equipment })}
        />
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: layout.screenPadding, paddingTop: spacing.xxs },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: layout.screenPadding,
    paddingTop: spacing.sm,
    paddingBottom: spacing.xs,
  },
});
