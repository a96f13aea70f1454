import type { ReactElement } from 'react';
import { Row } from '@/ui/layout/Row';
import { BodyFigure, type BodyFigureProps } from './BodyFigure';

type BodyPairProps = Omit<BodyFigureProps, 'side'>;

/** Front and back side by side, in a square of `height`. */
export function BodyPair({ variant = 'plain', ...props }: BodyPairProps): ReactElement {
  return (
    <Row gap="none">
      <BodyFigure side="front" variant={variant} {...props} />
      <BodyFigure side="back" variant={variant} {...props} />
    </Row>
  );
}
