import CircleCheck from 'lucide-react-native/icons/circle-check';
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { UnknownExercise } from '@/data/csv-import/exerciseMatching';
import type { Exercise } from '@/domain/exercise';
import { joinDetails } from '@/i18n/formatTraining';
import { Button } from '@/ui/Button';
import { Icon } from '@/ui/Icon';
import { IconButton } from '@/ui/IconButton';
import { Row } from '@/ui/layout/Row';
import { ListRow } from '@/ui/ListRow';
import { PageModal } from '@/ui/overlays/PageModal';
import { MatchPage } from './MatchPage';

type MatchRowProps = {
  unknownExercise: UnknownExercise;
  match: Exercise | undefined;
  onChange: (match: Exercise | undefined) => void;
};

export function MatchRow({ unknownExercise, match, onChange }: MatchRowProps): ReactElement {
  const { t } = useTranslation();
  const [isChoosing, setIsChoosing] = useState(false);
  const { name, setCount, suggestion } = unknownExercise;

  function describeMatch(): string {
    if (match) {
      return t('csvImport.matchedTo', { name: match.name });
    }
    return suggestion
      ? t('csvImport.suggestion', { name: suggestion.name })
      : t('csvImport.staysCustom');
  }

  const actions = match ? (
    <IconButton
      icon={X}
      variant="subtle"
      label={t('csvImport.removeMatchLabel', { name })}
      onPress={() => onChange(undefined)}
    />
  ) : (
    <Row gap="xs">
      {suggestion && (
        <Button
          label={t('csvImport.acceptSuggestion')}
          aria-label={t('csvImport.acceptSuggestionLabel', { name, suggestion: suggestion.name })}
          variant="subtle"
          size="small"
          onPress={() => onChange(suggestion)}
        />
      )}
      <IconButton
        icon={Search}
        variant="subtle"
        label={t('csvImport.chooseMatchLabel', { name })}
        onPress={() => setIsChoosing(true)}
      />
    </Row>
  );
  return (
    <>
      <ListRow
        title={name}
        subtitle={joinDetails([t('common.setCount', { count: setCount }), describeMatch()])}
        badge={match && <Icon icon={CircleCheck} color="accentText" size={16} />}
        action={actions}
      />
      <PageModal visible={isChoosing} onClose={() => setIsChoosing(false)}>
        <MatchPage name={name} onClose={() => setIsChoosing(false)} onPick={onChange} />
      </PageModal>
    </>
  );
}
