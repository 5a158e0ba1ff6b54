import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from './Flex';
import { createEscapeKeyProps } from './host/keyHandlers';
import { useIsCompact } from './layout';
import { ScrollArea, ScrollListenerContext } from './ScrollArea';
import { Text } from './Text';
import { RADIUS, SPACE } from './theme/metrics';
import { BACKDROP_COLOR } from './theme/palettes';
import { createStyles } from './theme/useColors';
import { IsIconOnlyContext } from './Toolbar';

interface Props {
  readonly visible?: boolean;
  readonly title: string;
  /** Called for Escape and for Android's back action. */
  readonly onClose: () => void;
  /** Buttons, with the main one last. One of them must close the dialog. */
  readonly actions: ReactNode;
  /** False gives a tall body without padding, for a `VirtualList`. */
  readonly scroll?: boolean;
  readonly children?: ReactNode;
}

/** `Modal` traps the focus while it is open, and returns it when it closes. */
export function Dialog(props: Props): ReactNode {
  const { visible = true, title, onClose, actions, scroll = true, children } = props;
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isTitleScrolled = useIsCompact() && scroll;
  if (!visible) return null;

  const heading = (
    <Text variant="heading" headingLevel={2} style={styles.title}>
      {title}
    </Text>
  );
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
              style={[styles.dialog, !scroll && styles.tall]}
            >
              {!isTitleScrolled && heading}
              <ScrollListenerContext value={null}>
                {scroll ? (
                  <ScrollArea>
                    {isTitleScrolled && heading}
                    <View style={styles.body}>{children}</View>
                  </ScrollArea>
                ) : (
                  <View style={styles.fill}>{children}</View>
                )}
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
    maxWidth: 460,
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
  actions: { padding: SPACE.lg },
}));
