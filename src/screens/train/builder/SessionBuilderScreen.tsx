import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/DetailScreen';
import { useSave } from '@/components/useSave';
import { listActiveInjuries } from '@/domain/cautions';
import type { BuilderInputs } from '@/domain/session-builder/builderInputs';
import { generateSession } from '@/domain/session-builder/generateSession';
import { createFocusRequest } from '@/domain/session-builder/requests';
import type { LimitingFactor } from '@/domain/session-builder/session';
import { useApplication } from '@/hooks/useApplication';
import { useToday } from '@/hooks/useToday';
import { formatInjuryAreas } from '@/i18n/formatTraining';
import type { ScreenProps } from '@/navigation/routes';
import { useBuilderContext } from '@/screens/train/useBuilderContext';
import { Banner } from '@/ui/Banner';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Text } from '@/ui/Text';
import { EquipmentSection } from './EquipmentSection';
import { FocusSection } from './FocusSection';
import { TimeCard } from './TimeCard';

export function SessionBuilderScreen({
  navigation,
  route,
}: ScreenProps<'SessionBuilder'>): ReactElement {
  const { t } = useTranslation();
  const { builderInputs } = useApplication().stores;
  const context = useBuilderContext();
  const today = useToday();
  const save = useSave();
  const [inputs, setInputs] = useState((): BuilderInputs => {
    const lastInputs = builderInputs.getValue();
    return { ...lastInputs, focus: route.params?.focus ?? lastInputs.focus };
  });
  const [noMatchCause, setNoMatchCause] = useState<LimitingFactor | null>(null);
  const hasEquipment = inputs.equipment.length > 0;
  const areas = formatInjuryAreas(listActiveInjuries(context.injuries)).toLowerCase();
  const noMatchDetails: Partial<Record<LimitingFactor, string>> = {
    injuries: t('train.builder.noMatchInjuries', { areas }),
    exclusions: t('train.builder.noMatchExclusions'),
  };

  function changeInputs(changes: Partial<BuilderInputs>) {
    setInputs(currentInputs => ({ ...currentInputs, ...changes }));
    setNoMatchCause(null);
  }

  function openSession() {
    const session = generateSession(createFocusRequest(inputs, context, today));
    if (session.exercises.length === 0) {
      setNoMatchCause(session.limitingFactor);
      return;
    }
    // The session does not depend on the stored inputs, so it opens even if this write fails.
    save(() => builderInputs.updateValue(() => inputs));
    navigation.navigate('GeneratedSession', { inputs });
  }

  return (
    <DetailScreen
      title={t('train.builder.title')}
      footer={
        <>
          {noMatchCause && (
            <Banner
              variant="error"
              title={t('train.builder.noMatch')}
              message={noMatchDetails[noMatchCause]}
            />
          )}
          {!hasEquipment && <Banner variant="info" message={t('train.builder.noEquipment')} />}
          <Button
            label={t('train.builder.generate')}
            disabled={!hasEquipment}
            onPress={openSession}
          />
        </>
      }
    >
      <TimeCard minutes={inputs.minutes} onChange={minutes => changeInputs({ minutes })} />
      <FocusSection
        focus={inputs.focus}
        readiness={context.readiness}
        onChange={focus => changeInputs({ focus })}
      />
      <EquipmentSection
        equipment={inputs.equipment}
        onChange={equipment => changeInputs({ equipment })}
      />
      {areas ? (
        <Row>
          <Icon icon={TriangleAlert} color="textSecondary" size={16} />
          <Text variant="caption" color="textSecondary">
            {t('train.builder.injuryNote', { areas })}
          </Text>
        </Row>
      ) : null}
    </DetailScreen>
  );
}
