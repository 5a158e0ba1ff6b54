import { useFocusEffect, type Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useContext, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { IconButton } from './Button';
import { Row } from './Flex';
import { recoverFocus, setWindowTitle } from './host/appWindow';
import { createEscapeKeyProps } from './host/keyHandlers';
import { useIsCompact, useIsWide } from './layout';
import { navigateBack } from './navigateBack';
import { ScrollArea, ScrollListenerContext } from './ScrollArea';
import { IsListPaneContext } from './StackLayout';
import { Text } from './Text';
import { CONTENT_COLUMN, SPACE } from './theme/metrics';
import { createStyles } from './theme/useColors';
import { Toolbar } from './Toolbar';

interface Props {
  readonly title: string;
  /** The parent screen. It adds the Back button and the Escape key. */
  readonly backHref?: Href;
  /** Replaces the navigation of `backHref`. */
  readonly onBack?: () => void;
  /** Buttons at the end of the header. */
  readonly actions?: ReactNode;
  /** Controls fixed below the header. */
  readonly subheader?: ReactNode;
  /** Buttons fixed below the content, above the keyboard. */
  readonly footer?: ReactNode;
  /** False when the content is a `VirtualList`, which scrolls and pads itself. */
  readonly scroll?: boolean;
  readonly children: ReactNode;
}

/** The scaffold of every screen. The app's frame keeps it clear of system bars and the keyboard. */
export function Screen(props: Props): ReactNode {
  const { title, backHref, actions, subheader, footer, scroll = true, children } = props;
  const onBack = props.onBack ?? (backHref ? () => navigateBack(backHref) : undefined);
  const styles = useStyles();
  const isCompact = useIsCompact();
  // With large text, fixed buttons would leave the content almost no height.
  const isFooterScrolled = isCompact && scroll;
  const isWide = useIsWide();
  const [isScrolled, setIsScrolled] = useState(false);
  const isListPane = useContext(IsListPaneContext);
  const screenRef = useRef<View>(null);

  useFocusEffect(
    useCallback(() => {
      if (isListPane) return;
      setWindowTitle(title);
      recoverFocus(screenRef.current);
    }, [isListPane, title]),
  );

  return (
    <View ref={screenRef} tabIndex={-1} {...createEscapeKeyProps(onBack)} style={styles.screen}>
      <Row gap="xs" style={[styles.column, styles.header]}>
        <Row gap="none" style={styles.titleRow}>
          {onBack && <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />}
          <Text
            variant={isCompact ? 'heading' : 'title'}
            headingLevel={1}
            style={!onBack && styles.rootTitle}
          >
            {title}
          </Text>
        </Row>
        <Toolbar gap="none">{actions}</Toolbar>
      </Row>
      {subheader && <View style={[styles.column, styles.subheader]}>{subheader}</View>}
      <View style={[styles.headerRule, isScrolled && styles.visibleRule]} />
      <ScrollListenerContext value={setIsScrolled}>
        {scroll ? (
          <ScrollArea contentContainerStyle={[styles.column, styles.content]}>
            {children}
            {isFooterScrolled && footer && <Row wrap>{footer}</Row>}
          </ScrollArea>
        ) : (
          <View style={styles.fill}>{children}</View>
        )}
      </ScrollListenerContext>
      {footer && !isFooterScrolled && (
        <View style={styles.footer}>
          <View style={[styles.column, styles.footerContent]}>
            <Row wrap justify="flex-end" style={isWide && !isListPane && styles.wideFooterButtons}>
              {footer}
            </Row>
          </View>
        </View>
      )}
    </View>
  );
}

interface PlaceholderProps {
  /** The window title. */
  readonly title: string;
  readonly children: ReactNode;
}

/** The detail pane of the wide layout while nothing in the list is selected. */
export function DetailPlaceholder({ title, children }: PlaceholderProps): ReactNode {
  const styles = useStyles();
  useFocusEffect(useCallback(() => setWindowTitle(title), [title]));
  return <ScrollArea contentContainerStyle={styles.content}>{children}</ScrollArea>;
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  column: CONTENT_COLUMN,
  fill: { flex: 1 },
  header: { minHeight: 60, padding: SPACE.sm, paddingLeft: SPACE.xs },
  subheader: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.xs, paddingBottom: SPACE.sm },
  headerRule: { height: 1, marginTop: -1 },
  visibleRule: { backgroundColor: colors.hairline },
  titleRow: { flexGrow: 1, flexShrink: 1 },
  rootTitle: { paddingLeft: SPACE.md },
  content: { flexGrow: 1, gap: SPACE.xl, padding: SPACE.lg, paddingTop: SPACE.xs },
  footer: { borderTopWidth: 1, borderColor: colors.hairline },
  wideFooterButtons: { alignSelf: 'flex-end', minWidth: 200 },
  footerContent: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
}));
