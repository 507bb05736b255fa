import {
  useContext,
  type PropsWithChildren,
  type ReactNode,
  type ReactElement,
} from 'react';
import {KeyboardAvoidingView, ScrollView, StatusBar, View} from 'react-native';
import {space, type Space} from '../../constants/metrics';
import {themedStyles, useTheme} from '../../hooks/useTheme';
import {Column, ColumnWidthContext, type ColumnWidth} from './Column';
import {PullToRefresh} from './PullToRefresh';
import {
  NestedScreenContext,
  ScreenNoticeContext,
  useScreenInsets,
} from './screenContexts';

type Props = PropsWithChildren<{
  header?: ReactNode;
  /** Stays under the header while content scrolls, such as search or tabs. */
  toolbar?: ReactNode;
  /** Pinned above the keyboard and the home bar. */
  footer?: ReactNode;
  /** Drawn behind everything. */
  backdrop?: ReactNode;
  /**
   * `scroll` is a padded, scrolling column and `fixed` the same held still.
   * `bare` adds nothing, for a `VirtualList` or panes; `edge` also runs under
   * the home bar, for a tab navigator or a camera.
   */
  layout?: 'scroll' | 'fixed' | 'bare' | 'edge';
  width?: ColumnWidth;
  gap?: Space;
  /** Pull to refresh. Return a promise to keep it spinning. */
  onRefresh?: () => unknown;
}>;

/** The frame of every screen. Inside another, it leaves the edges to that one. */
export const Screen = ({
  header,
  toolbar,
  footer,
  backdrop,
  layout = 'scroll',
  width = 'column',
  gap = 'lg',
  onRefresh,
  children,
}: Props): ReactElement => {
  const {scheme} = useTheme();
  const styles = useStyles();
  const insets = useScreenInsets();
  const nested = useContext(NestedScreenContext);
  const notice = useContext(ScreenNoticeContext);

  const column = (
    <Column
      style={[
        styles.content,
        layout === 'fixed' && styles.fill,
        {gap: space[gap]},
      ]}>
      {children}
    </Column>
  );
  const content = {
    scroll: (
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrolled}
        refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}>
        {column}
      </ScrollView>
    ),
    fixed: column,
    bare: children,
    edge: children,
  }[layout];

  return (
    <ColumnWidthContext value={width}>
      <View
        style={[
          styles.page,
          {
            paddingTop: header ? undefined : insets.top,
            paddingBottom: layout === 'edge' ? undefined : insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}>
        {!nested && (
          <StatusBar
            barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
          />
        )}
        {backdrop}
        <KeyboardAvoidingView
          behavior="padding"
          enabled={!nested}
          role={nested ? undefined : 'main'}
          style={styles.fill}>
          {header}
          {!nested && notice}
          {toolbar && <Column style={styles.toolbar}>{toolbar}</Column>}
          <View style={styles.fill}>
            <NestedScreenContext value>{content}</NestedScreenContext>
          </View>
          {footer && (
            <View style={styles.footerEdge}>
              <Column style={styles.footer}>{footer}</Column>
            </View>
          )}
        </KeyboardAvoidingView>
      </View>
    </ColumnWidthContext>
  );
};

const useStyles = themedStyles(colors => ({
  page: {flex: 1, backgroundColor: colors.page},
  fill: {flex: 1},
  scrolled: {flexGrow: 1},
  content: {flexGrow: 1, paddingTop: space.lg, paddingBottom: space.section},
  toolbar: {
    zIndex: 1,
    gap: space.md,
    paddingTop: space.md,
    paddingBottom: space.xs,
  },
  footerEdge: {
    borderTopWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  footer: {gap: space.sm, paddingVertical: space.md},
}));
