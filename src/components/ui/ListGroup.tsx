import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of list items with a divider between each two. */
export function ListGroup({ children, style, ...viewProps }: ViewProps): ReactElement {
  return (
    <Card {...viewProps} style={[styles.group, style]}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child, index) => (
          <Fragment key={child.key}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
    </Card>
  );
}

const styles = StyleSheet.create({ group: { gap: 0, paddingVertical: 0 } });
