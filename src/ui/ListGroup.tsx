import { Children, isValidElement, type ReactElement, type ReactNode } from 'react';
import { Card } from './Card';
import { ListGroupItem, type SeparatorInset } from './ListGroupItem';

type ListGroupProps = {
  separatorInset?: SeparatorInset;
  children: ReactNode;
};

/** A card with a separator between its direct children. */
export function ListGroup({ separatorInset, children }: ListGroupProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card padding="none">
      {rows.map((row, index) => (
        <ListGroupItem
          key={row.key}
          isFirst={index === 0}
          isLast={index === rows.length - 1}
          separatorInset={separatorInset}
        >
          {row}
        </ListGroupItem>
      ))}
    </Card>
  );
}
