import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing } from '../../theme';
import { Divider, useContentPadding } from '../ui';

interface GroupedListProps<Item> {
  items: readonly Item[];
  getKey: (item: Item) => string;
  renderItem: (item: Item, index: number) => ReactElement;
  header: ReactElement;
  footer?: ReactElement;
  /** True when the screen has a footer, which covers the home bar. */
  hasBottomBar?: boolean;
}

/** A screen's scrolling content around a `ListGroup` of any length. It mounts only visible items. */
export function GroupedList<Item>({
  items,
  getKey,
  renderItem,
  header,
  footer,
  hasBottomBar,
}: GroupedListProps<Item>): ReactElement {
  return (
    <FlashList
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) => (
        <View
          style={[
            styles.row,
            index === 0 && styles.first,
            index === items.length - 1 && styles.last,
          ]}
        >
          {index > 0 && <Divider />}
          {renderItem(item, index)}
        </View>
      )}
      ListHeaderComponent={header}
      ListHeaderComponentStyle={styles.header}
      ListFooterComponent={footer}
      ListFooterComponentStyle={styles.footer}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={useContentPadding(hasBottomBar)}
    />
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: spacing.sm },
  footer: { paddingTop: spacing.sm },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: sizes.border,
    borderRightWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  first: {
    borderTopWidth: sizes.border,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  last: {
    borderBottomWidth: sizes.border,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
