import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { Button, type ButtonProps } from '@/ui/Button';
import { Card } from '@/ui/Card';
import { Icon } from '@/ui/Icon';
import { Stack } from '@/ui/layout/Stack';
import { Text } from '@/ui/Text';

type ChartEmptyStateProps = { message: string; action?: ButtonProps };

export function ChartEmptyState({ message, action }: ChartEmptyStateProps): ReactElement {
  return (
    <Card variant="subtle" padding="xl">
      <Stack align="center">
        <Icon icon={ChartLine} color="textSecondary" size={28} strokeWidth={1.5} />
        <Text color="textSecondary" align="center">
          {message}
        </Text>
        {action && <Button size="small" variant="inverse" {...action} />}
      </Stack>
    </Card>
  );
}
