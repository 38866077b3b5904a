import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { type ReactElement, type ReactNode, useContext, useState } from 'react';
import { type ScrollViewProps, View, type ViewProps } from 'react-native';
import { KeyboardAvoidingView, KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, GUTTER, SIZES, SPACING } from '../../theme';

interface FrameProps {
  header?: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** In a tab, the tab bar covers the safe area and content must end above the floating button. */
function useBottomSpacing(hasFooter: boolean): { inset: number; contentPadding: number } {
  const { bottom } = useSafeAreaInsets();
  const isInTab = useContext(BottomTabBarHeightContext) !== undefined;
  const clearance = isInTab ? SIZES.floatingButton + SPACING.lg : bottom;
  return { inset: isInTab ? 0 : bottom, contentPadding: SPACING.lg + (hasFooter ? 0 : clearance) };
}

function Page({ header, children }: Omit<FrameProps, 'footer'>): ReactElement {
  const styles = useStyles();
  const { top, left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.page, { paddingTop: top, paddingLeft: left, paddingRight: right }]}>
      {header}
      {children}
    </View>
  );
}

function Footer(props: ViewProps): ReactElement {
  const styles = useStyles();
  const { inset } = useBottomSpacing(true);
  return <View style={[styles.footer, { paddingBottom: inset + SPACING.md }]} {...props} />;
}

function KeyboardAvoidingPage({ header, footer, children }: FrameProps): ReactElement {
  const styles = useStyles();
  const { inset } = useBottomSpacing(!!footer);
  return (
    <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-inset} style={styles.page}>
      <Page header={header}>
        {children}
        {!!footer && <Footer>{footer}</Footer>}
      </Page>
    </KeyboardAvoidingView>
  );
}

/** A scrolling screen. It keeps the focused field above the footer and the keyboard. */
export function Screen({
  header,
  footer,
  refreshControl,
  children,
}: FrameProps & Pick<ScrollViewProps, 'refreshControl'>): ReactElement {
  const styles = useStyles();
  const { inset, contentPadding } = useBottomSpacing(!!footer);
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Page header={header}>
      <KeyboardAwareScrollView
        bottomOffset={(footer ? footerHeight - inset : 0) + SIZES.touchTarget}
        keyboardShouldPersistTaps="handled"
        refreshControl={refreshControl}
        style={styles.fill}
        contentContainerStyle={[styles.content, { paddingBottom: contentPadding }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {!!footer && (
        <KeyboardStickyView offset={{ opened: inset }}>
          <Footer onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}>{footer}</Footer>
        </KeyboardStickyView>
      )}
    </Page>
  );
}

/** A screen that does not scroll, such as a viewfinder. */
export function FixedScreen({ children, ...frame }: FrameProps): ReactElement {
  const styles = useStyles();
  const { contentPadding } = useBottomSpacing(!!frame.footer);
  return (
    <KeyboardAvoidingPage {...frame}>
      <View style={[styles.fill, styles.content, { paddingBottom: contentPadding }]}>{children}</View>
    </KeyboardAvoidingPage>
  );
}

type ListScreenProps<Item> = Omit<FrameProps, 'children'> & Omit<FlashListProps<Item>, 'contentContainerStyle'>;

/** A screen whose content is one virtualized list. */
export function ListScreen<Item>({ header, footer, ...listProps }: ListScreenProps<Item>): ReactElement {
  const styles = useStyles();
  const { contentPadding } = useBottomSpacing(!!footer);
  return (
    <KeyboardAvoidingPage header={header} footer={footer}>
      {/* The gutter is outside the list, because sticky headers ignore the content container's padding. */}
      <View style={[styles.fill, styles.content]}>
        <FlashList
          keyboardShouldPersistTaps="handled"
          showsVerticalScrollIndicator={false}
          // Keeping the position would leave a new first row above the visible area.
          maintainVisibleContentPosition={{ disabled: true }}
          contentContainerStyle={{ paddingBottom: contentPadding }}
          {...listProps}
        />
      </View>
    </KeyboardAvoidingPage>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: GUTTER },
  footer: { gap: SPACING.sm, paddingHorizontal: GUTTER, paddingTop: SPACING.sm, backgroundColor: colors.page },
}));
