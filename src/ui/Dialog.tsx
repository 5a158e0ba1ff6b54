import { createContext, Fragment, useContext, type ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from './Flex';
import { createEscapeKeyProps } from './host/keyHandlers';
import { useFontScale } from './host/typography';
import { useIsCompact } from './layout';
import { Panel } from './Panel';
import { ScrollArea, ScrollListenerContext } from './ScrollArea';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme/metrics';
import { BACKDROP_COLOR } from './theme/palettes';
import { createStyles } from './theme/useColors';
import { IsIconOnlyContext } from './Toolbar';
import { ListTitleContext, VirtualList } from './VirtualList';

const MAX_WIDTH = 460;
/** A shorter list is not virtualized, so that the dialog can take its height. */
const MIN_VIRTUALIZED_ROW_COUNT = 10;

/** A notification can open another screen while the screen of a dialog stays mounted. */
export const IsScreenFocusedContext = createContext(true);

interface Props<Item> {
  readonly visible?: boolean;
  readonly title: string;
  /** Called for Escape and for Android's back action. */
  readonly onClose: () => void;
  /** Buttons, with the main one last. One of them must close the dialog. */
  readonly actions: ReactNode;
  /** Rows below `children`. */
  readonly list?: {
    readonly items: readonly Item[];
    readonly getKey: (item: Item) => string;
    readonly renderItem: (item: Item) => ReactNode;
  };
  /** Fixed above `list`. With it the dialog keeps its full height, however few rows match. */
  readonly searchField?: ReactNode;
  readonly children?: ReactNode;
}

function isVirtualized<Item>({ list, searchField }: Props<Item>): boolean {
  return searchField !== undefined || (list?.items.length ?? 0) >= MIN_VIRTUALIZED_ROW_COUNT;
}

function DialogContent<Item>(props: Props<Item>): ReactNode {
  const { title, list, searchField, children } = props;
  const styles = useStyles();
  const isCompact = useIsCompact();
  const heading = (
    <Text variant="heading" headingLevel={2} style={styles.title}>
      {title}
    </Text>
  );

  if (list && isVirtualized(props)) {
    return (
      <>
        {heading}
        {searchField && <View style={styles.searchField}>{searchField}</View>}
        <View style={styles.fill}>
          <ListTitleContext value={null}>
            <VirtualList {...list} header={children} />
          </ListTitleContext>
        </View>
      </>
    );
  }
  return (
    <>
      {!isCompact && heading}
      <ScrollArea>
        {isCompact && heading}
        <View style={styles.body}>
          {children}
          {list && (
            <Panel>
              {list.items.map((item) => (
                <Fragment key={list.getKey(item)}>{list.renderItem(item)}</Fragment>
              ))}
            </Panel>
          )}
        </View>
      </ScrollArea>
    </>
  );
}

/** `Modal` traps the focus while it is open, and returns it when it closes. */
export function Dialog<Item>(props: Props<Item>): ReactNode {
  const { visible = true, title, onClose, actions } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const maxWidth = MAX_WIDTH * useFontScale();
  const isScreenFocused = useContext(IsScreenFocusedContext);
  if (!visible || !isScreenFocused) return null;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onRequestClose={onClose}
    >
      <IsIconOnlyContext value={false}>
        <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
          <View style={[styles.safeArea, { marginTop: insets.top, marginBottom: insets.bottom }]}>
            <View
              {...createEscapeKeyProps(onClose)}
              style={[styles.dialog, { maxWidth }, isVirtualized(props) && styles.tall]}
            >
              <ScrollListenerContext value={null}>
                <DialogContent {...props} />
              </ScrollListenerContext>
              <Row wrap justify="flex-end" style={styles.actions}>
                {actions}
              </Row>
            </View>
          </View>
        </KeyboardAvoidingView>
      </IsIconOnlyContext>
    </Modal>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, backgroundColor: BACKDROP_COLOR },
  safeArea: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: SPACE.lg },
  dialog: {
    flexShrink: 1,
    width: '100%',
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.panel,
    boxShadow: '0 16px 48px rgba(0, 0, 0, 0.35)',
  },
  tall: { flex: 1, maxHeight: 680 },
  fill: { flex: 1 },
  title: { flexShrink: 0, padding: SPACE.lg, paddingBottom: SPACE.sm },
  body: { gap: SPACE.md, paddingHorizontal: SPACE.lg, paddingVertical: SPACE.xs },
  searchField: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  actions: { padding: SPACE.lg },
}));
