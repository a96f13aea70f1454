import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactElement } from 'react';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Text } from '@/ui/Text';

type FieldErrorProps = { message: string; align?: 'left' | 'right' };

export function FieldError({ message, align = 'left' }: FieldErrorProps): ReactElement {
  return (
    <Row
      accessible
      role="alert"
      aria-live="polite"
      gap="xs"
      justify={align === 'right' ? 'flex-end' : 'flex-start'}
    >
      <Icon icon={CircleAlert} color="error" size={14} />
      <Text variant="caption" color="error">
        {message}
      </Text>
    </Row>
  );
}
