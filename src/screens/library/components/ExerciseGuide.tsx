import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Exercise } from '@/domain/exercise';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { SectionHeader } from '@/ui/SectionHeader';
import { SegmentedControl } from '@/ui/SegmentedControl';
import { Text } from '@/ui/Text';
import { createThemedStyles } from '@/ui/theme/createThemedStyles';
import { radius, spacing } from '@/ui/theme/tokens';

type ExerciseGuideProps = { exercise: Exercise };

const SECTIONS = ['steps', 'cues', 'mistakes'] as const;

export function ExerciseGuide({ exercise }: ExerciseGuideProps): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const [section, setSection] = useState<(typeof SECTIONS)[number]>('steps');
  const options = SECTIONS.filter(value => exercise[value].length > 0).map(value => ({
    value,
    label: t(`exerciseDetail.section.${value}`),
  }));
  if (options.length === 0) return null;

  return (
    <Stack>
      {options.length > 1 ? (
        <SegmentedControl
          label={t('exerciseDetail.guide')}
          options={options}
          value={section}
          onChange={setSection}
        />
      ) : (
        <SectionHeader title={t(`exerciseDetail.section.${section}`)} />
      )}
      {exercise[section].map((text, index) => (
        <Row key={index} accessible gap="md" align="flex-start">
          <View style={styles.marker}>
            {section === 'steps' ? (
              <Text variant="captionStrong" tabular>
                {index + 1}
              </Text>
            ) : (
              <Icon icon={section === 'cues' ? Check : X} size={14} strokeWidth={2.5} />
            )}
          </View>
          <Text style={styles.text}>{text}</Text>
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  marker: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  text: { flex: 1, paddingTop: spacing.xxs },
}));
