import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getProgramTemplate } from '@/content/programs/programTemplates';
import { findRecentlyCompletedRun } from '@/domain/programRun';
import { useAppNavigation } from '@/hooks/useAppNavigation';
import { useStoreSelector } from '@/hooks/useStoreValue';
import { useToday } from '@/hooks/useToday';
import { useTodayProgramDay } from '@/hooks/useTodayProgramDay';
import { Button } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';
import { ActiveProgramCard } from './ActiveProgramCard';

/** Shows today's day of the active run, a run that was just completed, or nothing. */
export function TodayProgramCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const today = useToday();
  const programDay = useTodayProgramDay();
  const completedRun = useStoreSelector('programRuns', runs =>
    findRecentlyCompletedRun(runs, today),
  );
  if (programDay) {
    return <ActiveProgramCard programDay={programDay} />;
  }
  if (!completedRun) {
    return null;
  }
  const template = getProgramTemplate(completedRun.templateId);
  return (
    <Card variant="inverse" gap="lg">
      <Row gap="md">
        <Stack gap="xxs" flex={1}>
          <Text variant="label" color="accentOnInverse" uppercase>
            {t('programs.completedLabel')}
          </Text>
          <Text variant="titleLarge" color="textInverse">
            {template.name}
          </Text>
          <Text variant="caption" color="textInverseSecondary">
            {t('programs.completedMessage', { weeks: template.weeks.length })}
          </Text>
        </Stack>
        <Icon icon={Trophy} color="accentOnInverse" size={48} strokeWidth={1.5} />
      </Row>
      <Button
        label={t('programs.chooseNext')}
        size="medium"
        onPress={() => navigation.navigate('Programs')}
      />
    </Card>
  );
}
