import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ImportPreview } from '@/application/import/importPreview';
import { WEIGHT_UNITS, type WeightUnit } from '@/domain/units';
import { Card } from '@/ui/Card';
import { Stack } from '@/ui/layout/Stack';
import { SectionHeader } from '@/ui/SectionHeader';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';
import { FileSummary } from './FileSummary';
import { SkippedRows } from './SkippedRows';

type PreviewHeaderProps = {
  preview: ImportPreview;
  /** Undefined until the user chooses: a default would import pounds as kilograms unnoticed. */
  unit: WeightUnit | undefined;
  onUnitChange: (unit: WeightUnit) => void;
};

export function PreviewHeader({ preview, unit, onUnitChange }: PreviewHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { sourceApp } = preview;
  return (
    <Stack gap="md" style={styles.header}>
      <FileSummary preview={preview} title={t('csvImport.fromApp', { sourceApp })} />
      {preview.isUnitRequired && (
        <Card gap="sm">
          <Text variant="headline">{t('csvImport.unitTitle')}</Text>
          <Text variant="caption" color="textSecondary">
            {t('csvImport.unitMessage', { sourceApp })}
          </Text>
          <SegmentedControl
            label={t('csvImport.unitTitle')}
            variant="inverse"
            options={WEIGHT_UNITS.map(value => ({ value, label: t(`csvImport.unit.${value}`) }))}
            value={unit}
            onChange={onUnitChange}
          />
        </Card>
      )}
      <SkippedRows problems={preview.skippedRows} />
      {preview.unknownExercises.length > 0 && (
        <Stack gap="xs">
          <SectionHeader title={t('csvImport.unknownExercises')} />
          <Text variant="caption" color="textSecondary">
            {t('csvImport.unknownExercisesMessage')}
          </Text>
        </Stack>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ header: { paddingBottom: spacing.md } });
