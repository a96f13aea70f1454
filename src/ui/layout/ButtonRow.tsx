import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '@/ui/Button';
import { spacing } from '@/ui/theme/tokens';
import { Row } from './Row';

type ButtonRowProps = { buttons: readonly ButtonProps[] };

/** Buttons side by side, the last one widest. They wrap when their labels do not fit. */
export function ButtonRow({ buttons }: ButtonRowProps): ReactElement {
  return (
    <Row wrap>
      {buttons.map((button, index) => (
        <Button
          key={button.label}
          style={index === buttons.length - 1 ? styles.last : styles.other}
          {...button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  other: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: spacing.md },
  last: { flexGrow: 3, maxWidth: '100%', paddingHorizontal: spacing.md },
});
