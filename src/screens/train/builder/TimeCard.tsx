import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { LIMITS } from '@/domain/limits';
import {
  SESSION_MINUTES_OPTIONS,
  SESSION_MINUTES_STEP,
} from '@/domain/session-builder/builderInputs';
import { useApplication } from '@/hooks/useApplication';
import { Card } from '@/ui/Card';
import { IconButton } from '@/ui/IconButton';
import { PickerSheet } from '@/ui/inputs/PickerSheet';
import { Row } from '@/ui/layout/Row';
import { Stat } from '@/ui/Stat';
import { Text } from '@/ui/Text';
import { Touchable } from '@/ui/Touchable';
import { TimeRuler } from './TimeRuler';

const STEP_BUTTON_SIZE = 48;

type TimeCardProps = { minutes: number; onChange: (minutes: number) => void };

export function TimeCard({ minutes, onChange }: TimeCardProps): ReactElement {
  const { t } = useTranslation();
  const { haptics } = useApplication().services;
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  function changeMinutes(newMinutes: number) {
    if (newMinutes !== minutes) {
      haptics.play('selection');
      onChange(newMinutes);
    }
  }

  return (
    <Card gap="xs">
      <Row justify="space-between">
        <IconButton
          icon={Minus}
          label={t('train.builder.lessTime')}
          variant="subtle"
          size={STEP_BUTTON_SIZE}
          disabled={minutes <= LIMITS.sessionMinutes.min}
          onPress={() => changeMinutes(minutes - SESSION_MINUTES_STEP)}
        />
        <Touchable
          aria-label={t('train.builder.timeValue', { minutes })}
          aria-live="polite"
          onPress={() => setIsPickerOpen(true)}
        >
          <Text variant="label" color="textSecondary" align="center" uppercase>
            {t('train.builder.time')}
          </Text>
          <Stat value={String(minutes)} unit={t('train.builder.minuteUnit')} size="large" />
        </Touchable>
        <IconButton
          icon={Plus}
          label={t('train.builder.moreTime')}
          variant="subtle"
          size={STEP_BUTTON_SIZE}
          disabled={minutes >= LIMITS.sessionMinutes.max}
          onPress={() => changeMinutes(minutes + SESSION_MINUTES_STEP)}
        />
      </Row>
      <TimeRuler minutes={minutes} onChange={changeMinutes} />
      <PickerSheet
        visible={isPickerOpen}
        title={t('train.builder.time')}
        options={SESSION_MINUTES_OPTIONS.map(value => ({
          value,
          label: t('common.minutes', { minutes: value }),
        }))}
        value={minutes}
        confirmLabel={t('common.done')}
        cancelLabel={t('common.cancel')}
        onChange={onChange}
        onClose={() => setIsPickerOpen(false)}
      />
    </Card>
  );
}
