import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { EXERCISE_TYPES, type ExerciseType } from '@/domain/exercise';
import { Chip } from '@/ui/Chip';
import { layout } from '@/ui/theme/tokens';

type ExerciseTypeFilterProps = {
  /** Undefined selects every type. */
  value: ExerciseType | undefined;
  onChange: (type: ExerciseType | undefined) => void;
};

export function ExerciseTypeFilter({ value, onChange }: ExerciseTypeFilterProps): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('muscleSheet.typeFilter')}
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {[undefined, ...EXERCISE_TYPES].map(type => (
        <Chip
          key={type ?? 'all'}
          role="radio"
          label={type ? t(`terms.exerciseType.${type}`) : t('muscleSheet.allTypes')}
          selected={type === value}
          onPress={() => onChange(type)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -layout.screenPadding },
  chips: { gap: 6, paddingHorizontal: layout.screenPadding },
});
