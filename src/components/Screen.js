import { FlatList, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ScreenHeader } from './ScreenHeader';
import { CENTERED_COLUMN_STYLE, MIN_TOUCH_SIZE, SPACING } from './theme/metrics';
import { createStylesHook } from './theme/useTheme';

// Keeps the focused field and its error message above the keyboard toolbar.
const KEYBOARD_CLEARANCE = MIN_TOUCH_SIZE + 64;

/**
 * The frame of every screen: insets, header and footer. Its children do not scroll.
 *
 * @param {string} [props.title] Shows a ScreenHeader, with actions and helpTopicId.
 * @param {import('react').ReactNode} [props.pinned] Stays below the header.
 * @param {import('react').ReactNode} [props.overlay] Floats over the top of the children.
 * @param {import('react').ReactNode} [props.footer] Stays above the bottom inset.
 */
export function ScreenFrame({ title, actions, helpTopicId, pinned, overlay, footer, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <View style={CENTERED_COLUMN_STYLE}>
        {title === undefined ? null : (
          <ScreenHeader title={title} actions={actions} helpTopicId={helpTopicId} />
        )}
        {pinned ? <View style={styles.pinned}>{pinned}</View> : null}
      </View>
      <View style={styles.body}>
        {children}
        {overlay ? <View style={styles.overlay}>{overlay}</View> : null}
      </View>
      {footer ? (
        <View style={[styles.footer, { paddingBottom: insets.bottom }]}>
          <View style={styles.footerContent}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}

function useContentStyle(hasFooter) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  return [styles.content, { paddingBottom: SPACING.xl + (hasFooter ? 0 : insets.bottom) }];
}

/** A ScreenFrame whose children scroll, 12 dp apart, and stay clear of the keyboard. */
export function Screen({ scrollRef, onScroll, children, ...frameProps }) {
  const styles = useStyles();
  const contentStyle = useContentStyle(Boolean(frameProps.footer));
  return (
    <ScreenFrame {...frameProps}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        onScroll={onScroll}
        scrollEventThrottle={16}
        contentContainerStyle={styles.scrollContent}
      >
        <View style={[contentStyle, styles.spacedContent]}>{children}</View>
      </KeyboardAwareScrollView>
    </ScreenFrame>
  );
}

/** A FlatList for the body of a ScreenFrame. header and footer are elements laid out as in Screen. */
export function ScreenList({ header, footer, hasScreenFooter = false, ...listProps }) {
  const styles = useStyles();
  return (
    <FlatList
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={header ? <View style={styles.listHeader}>{header}</View> : null}
      ListFooterComponent={footer ? <View style={styles.listFooter}>{footer}</View> : null}
      contentContainerStyle={useContentStyle(hasScreenFooter)}
      {...listProps}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  pinned: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md, gap: SPACING.sm },
  body: { flex: 1 },
  overlay: {
    ...CENTERED_COLUMN_STYLE,
    position: 'absolute',
    top: 0,
    paddingHorizontal: SPACING.lg,
    pointerEvents: 'box-none',
  },
  // The padding keeps the focus ring of a first field from being clipped.
  scrollContent: { flexGrow: 1, paddingTop: 2 },
  content: { ...CENTERED_COLUMN_STYLE, flexGrow: 1, paddingHorizontal: SPACING.lg },
  spacedContent: { gap: SPACING.md },
  listHeader: { gap: SPACING.md, marginBottom: SPACING.md },
  listFooter: { gap: SPACING.md, marginTop: SPACING.md },
  footer: { backgroundColor: colors.surface, borderTopColor: colors.outline, borderTopWidth: 1 },
  footerContent: {
    ...CENTERED_COLUMN_STYLE,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
}));
