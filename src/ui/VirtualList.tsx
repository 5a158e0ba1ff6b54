import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, type ReactNode, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { ListCell } from './host/ListCell';
import { PanelRow } from './Panel';
import { ScrollArea } from './ScrollArea';
import { CONTENT_COLUMN, SPACE } from './theme/metrics';

/** The title of the enclosing `Screen`, when it scrolls with the list. */
export const ListTitleContext = createContext<ReactNode>(null);

interface Props<Item> extends Omit<FlashListProps<Item>, 'data' | 'renderItem' | 'keyExtractor'> {
  readonly items: readonly Item[];
  readonly getKey: (item: Item, index: number) => string;
  /** Rows are recycled, so a row must not keep state of its own. */
  readonly renderItem: (item: Item, index: number) => ReactNode;
  readonly header?: ReactNode;
  readonly footer?: ReactNode;
  /** Shown between the header and the footer when there are no items. */
  readonly empty?: ReactNode;
  /** False for a list with sections, whose rows use `PanelRow` themselves. */
  readonly panel?: boolean;
  readonly ref?: Ref<FlashListRef<Item>>;
}

export function VirtualList<Item>(props: Props<Item>): ReactNode {
  const { items, getKey, renderItem, header, footer, empty, panel = true, ...listProps } = props;
  const title = useContext(ListTitleContext);
  const headerView =
    title || header ? (
      <View style={styles.header}>
        {title}
        {header}
      </View>
    ) : null;
  const footerView = footer ? <View style={styles.footer}>{footer}</View> : null;
  return (
    <FlashList
      maintainVisibleContentPosition={{ disabled: true }}
      {...listProps}
      data={items}
      keyExtractor={getKey}
      renderItem={({ item, index }) =>
        panel ? (
          <PanelRow isFirst={index === 0} isLast={index === items.length - 1}>
            {renderItem(item, index)}
          </PanelRow>
        ) : (
          <>{renderItem(item, index)}</>
        )
      }
      ListHeaderComponent={headerView}
      ListFooterComponent={footerView}
      ListEmptyComponent={<View style={styles.empty}>{empty}</View>}
      CellRendererComponent={ListCell}
      renderScrollComponent={ScrollArea}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    paddingHorizontal: SPACE.lg,
    paddingTop: SPACE.xs,
    paddingBottom: SPACE.lg,
  },
  header: { gap: SPACE.lg, paddingBottom: SPACE.sm },
  footer: { gap: SPACE.xl, paddingTop: SPACE.xl },
  empty: { paddingTop: SPACE.lg },
});
