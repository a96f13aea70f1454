import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Row } from './layout/Row';
import type { StackProps } from './layout/Stack';

type ChipRowProps = Omit<StackProps, 'style'>;

/** Wraps its chips. Their touch targets already space the lines. */
export function ChipRow(props: ChipRowProps): ReactElement {
  return <Row wrap style={styles.row} {...props} />;
}

const styles = StyleSheet.create({ row: { rowGap: 0 } });
