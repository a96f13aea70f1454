import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Icon } from '@/ui/Icon';
import { Row } from '@/ui/layout/Row';
import { Text } from '@/ui/Text';
import { spacing } from '@/ui/theme/tokens';

type ExerciseNoteProps = { icon: LucideIcon; text: string; action?: ReactNode };

export function ExerciseNote({ icon, text, action }: ExerciseNoteProps): ReactElement {
  return (
    <Row style={styles.note}>
      <Icon icon={icon} color="textSecondary" size={16} />
      <Text variant="caption" style={styles.text}>
        {text}
      </Text>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({ note: { paddingLeft: spacing.md }, text: { flex: 1 } });
