import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INJURY_AREAS, type InjuryArea } from '@/domain/injury';
import { Chip } from '@/ui/Chip';
import { SectionHeader } from '@/ui/SectionHeader';
import { spacing } from '@/ui/theme/tokens';

type InjuryAreaFieldProps = { value: InjuryArea | null; onChange: (area: InjuryArea) => void };

export function InjuryAreaField({ value, onChange }: InjuryAreaFieldProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      <SectionHeader variant="label" title={t('injuries.area')} />
      <View role="radiogroup" aria-label={t('injuries.area')} style={styles.chips}>
        {INJURY_AREAS.map(area => (
          <Chip
            key={area}
            role="radio"
            label={t(`terms.injuryArea.${area}`)}
            selected={area === value}
            onPress={() => onChange(area)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
