import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Button } from '@/ui/Button';
import { Row } from '@/ui/layout/Row';

/** The number pads have no return key of their own. */
export function KeyboardControls(): ReactElement {
  const { t } = useTranslation();
  return (
    <Row justify="flex-end">
      <Button
        label={t('runner.dock.next')}
        variant="subtle"
        size="small"
        onPress={() => KeyboardController.setFocusTo('next')}
      />
      <Button
        label={t('common.done')}
        variant="inverse"
        size="small"
        onPress={() => Keyboard.dismiss()}
      />
    </Row>
  );
}
