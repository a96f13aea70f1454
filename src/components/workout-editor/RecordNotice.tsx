import Trophy from 'lucide-react-native/icons/trophy';
import type { ReactElement } from 'react';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Text } from '@/ui/Text';

type RecordNoticeProps = { message: string };

export function RecordNotice({ message }: RecordNoticeProps): ReactElement {
  return (
    <Row accessible aria-live="polite" gap="xs">
      <Icon icon={Trophy} color="accentText" size={14} />
      <Text variant="captionStrong" color="accentText">
        {message}
      </Text>
    </Row>
  );
}
