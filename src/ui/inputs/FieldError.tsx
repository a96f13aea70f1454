import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Text } from '@/ui/Text';

type FieldErrorProps = { message: string };

export function FieldError({ message }: FieldErrorProps): ReactElement {
  return (
    <Row accessible role="alert" aria-live="polite" gap="xs">
      <Icon icon={CircleAlert} color="error" size={14} />
      <Text variant="caption" color="error">
        {message}
      </Text>
    </Row>
  );
}
