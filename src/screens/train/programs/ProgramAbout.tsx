import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ProgramTemplate } from '@/domain/program';
import { Card } from '@/ui/Card';
import { Stack } from '@/ui/layout/Stack';
import { SectionHeader } from '@/ui/SectionHeader';
import { Text } from '@/ui/Text';

type ProgramAboutProps = { template: ProgramTemplate };

export function ProgramAbout({ template }: ProgramAboutProps): ReactElement {
  const { t } = useTranslation();
  const paragraphs = [
    { title: t('programs.schedule'), text: template.description },
    { title: t('programs.progression'), text: template.progression },
    {
      title: t('programs.equipment'),
      text: template.equipment.map(equipment => t(`terms.equipment.${equipment}`)).join(', '),
    },
  ];
  return (
    <>
      <SectionHeader title={t('programs.about')} />
      <Card gap="lg">
        {paragraphs.map(({ title, text }) => (
          <Stack key={title} gap="xs">
            <Text variant="label" color="textSecondary" uppercase>
              {title}
            </Text>
            <Text>{text}</Text>
          </Stack>
        ))}
      </Card>
    </>
  );
}
