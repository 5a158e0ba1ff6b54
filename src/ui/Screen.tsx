import { useFocusEffect, useIsFocused, type Href } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useCallback, useContext, useRef, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { IconButton } from './Button';
import { IsScreenFocusedContext } from './Dialog';
import { Row } from './Flex';
import { recoverFocus, setWindowTitle } from './host/appWindow';
import { createEscapeKeyProps } from './host/keyHandlers';
import { useSystemBack } from './host/useSystemBack';
import { useIsCompact, useIsWide } from './layout';
import { navigateBack } from './navigateBack';
import { ScrollArea, ScrollListenerContext } from './ScrollArea';
import { IsListPaneContext } from './StackLayout';
import { Text } from './Text';
import { CONTENT_COLUMN, SPACE } from './theme/metrics';
import { createStyles } from './theme/useColors';
import { Toolbar } from './Toolbar';
import { ListTitleContext } from './VirtualList';

/** A phone in landscape is below this height, and its keyboard covers half of that. */
const FIXED_FOOTER_MIN_HEIGHT = 480;
const MAX_LARGE_TITLE_LENGTH = 24;

interface Props {
  readonly title: string;
  /** For a title that the user wrote. With large text it takes the header, and `title` scrolls. */
  readonly shortTitle?: string;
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
  const {
    title,
    shortTitle,
    backHref,
    actions,
    subheader,
    footer,
    scroll = true,
    children,
  } = props;
  const onBack = props.onBack ?? (backHref ? () => navigateBack(backHref) : undefined);
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isShort = useWindowDimensions().height < FIXED_FOOTER_MIN_HEIGHT;
  // Fixed buttons would leave the content almost no height.
  const isFooterScrolled = scroll && (isCompact || isShort);
  const isTitleScrolled = isCompact && shortTitle !== undefined;
  const isFocused = useIsFocused();
  const isWide = useIsWide();
  const [isScrolled, setIsScrolled] = useState(false);
  const isListPane = useContext(IsListPaneContext);
  const screenRef = useRef<View>(null);

  useSystemBack(props.onBack);
  useFocusEffect(
    useCallback(() => {
      if (isListPane) return;
      setWindowTitle(title);
      recoverFocus(screenRef.current);
    }, [isListPane, title]),
  );

  const scrolledTitle = isTitleScrolled && (
    <Text variant="heading" headingLevel={2}>
      {title}
    </Text>
  );
  return (
    <IsScreenFocusedContext value={isFocused}>
      <View ref={screenRef} tabIndex={-1} {...createEscapeKeyProps(onBack)} style={styles.screen}>
        <Row gap="xs" style={[styles.column, styles.header]}>
          <Row gap="none" style={styles.titleRow}>
            {onBack && <IconButton label="Back" icon={ChevronLeft} onPress={onBack} />}
            <Text
              variant={isCompact || title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'}
              headingLevel={1}
              style={!onBack && styles.rootTitle}
            >
              {isTitleScrolled ? shortTitle : title}
            </Text>
          </Row>
          <Toolbar gap="none">{actions}</Toolbar>
        </Row>
        {subheader && <View style={[styles.column, styles.subheader]}>{subheader}</View>}
        <View style={[styles.headerRule, isScrolled && styles.visibleRule]} />
        <ScrollListenerContext value={setIsScrolled}>
          {scroll ? (
            <ScrollArea contentContainerStyle={[styles.column, styles.content]}>
              {scrolledTitle}
              {children}
              {isFooterScrolled && footer && <Row wrap>{footer}</Row>}
            </ScrollArea>
          ) : (
            <View style={styles.fill}>
              <ListTitleContext value={scrolledTitle}>{children}</ListTitleContext>
            </View>
          )}
        </ScrollListenerContext>
        {footer && !isFooterScrolled && (
          <View style={styles.footer}>
            <View style={[styles.column, styles.footerContent]}>
              <Row wrap justify="flex-end" style={isWide && styles.wideFooterButtons}>
                {footer}
              </Row>
            </View>
          </View>
        )}
      </View>
    </IsScreenFocusedContext>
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
  // A fixed width, because Yoga gives a row of growing buttons all the width that is available.
  wideFooterButtons: { alignSelf: 'flex-end', width: 320 },
  footerContent: { paddingHorizontal: SPACE.lg, paddingVertical: SPACE.sm },
}));
