import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ButtonProps } from '@/ui/Button';
import { ButtonRow } from '@/ui/layout/ButtonRow';

type EditorButtonsProps = {
  canSave: boolean;
  onSave: () => void;
  /** Omit it for a new record. */
  onDelete?: () => void;
};

export function EditorButtons({ canSave, onSave, onDelete }: EditorButtonsProps): ReactElement {
  const { t } = useTranslation();
  const buttons: ButtonProps[] = [{ label: t('common.save'), disabled: !canSave, onPress: onSave }];
  if (onDelete) {
    buttons.unshift({ label: t('common.delete'), variant: 'secondary', onPress: onDelete });
  }
  return <ButtonRow buttons={buttons} />;
}
