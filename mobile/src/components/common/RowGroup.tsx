import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import Card from './Card';
import Divider from './Divider';

type Props = { children: ReactNode };

/** A card with a divider between its rows. Long lists use `CardListItem`. */
export default function RowGroup({ children }: Props): ReactElement {
  return (
    <Card variant="rows">
      {Children.toArray(children)
        .filter(isValidElement)
        .map((row, index) => (
          <Fragment key={row.key}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
    </Card>
  );
}
