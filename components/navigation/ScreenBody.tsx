import {
  createContext,
  useContext,
  useState,
  type ReactElement,
  type ReactNode,
  type Ref,
} from 'react';
import {
  FlatList,
  Platform,
  RefreshControl,
  ScrollView,
  StyleSheet,
  type FlatListProps,
  type ScrollViewProps,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_WIDTH, PAGE_MARGIN, SPACING } from '@/constants/theme';
import { useRefreshQueries } from '@/hooks/useLiveQuery';
import { useTheme } from '@/hooks/useTheme';

import { KEYBOARD_SCROLL_PROPS } from './KeyboardAvoidingArea';

const CONTENT_WIDTHS = { form: MAX_WIDTH.form, list: 800, page: MAX_WIDTH.page };

/** A top-level screen's title, which scrolls with the body. */
export const ScreenHeadingContext = createContext<ReactNode>(null);

export interface BodyProps {
  /** The content's largest width on a wide window. Defaults to `page`. */
  width?: keyof typeof CONTENT_WIDTHS;
  /** Adds pull to refresh, which synchronises every open query. */
  refreshable?: boolean;
}

function useBodyScrollProps({ width = 'page', refreshable = false }: BodyProps): ScrollViewProps {
  const { colors } = useTheme();
  const { bottom } = useSafeAreaInsets();
  const refreshQueries = useRefreshQueries();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function handleRefresh(): Promise<void> {
    setIsRefreshing(true);
    await refreshQueries();
    setIsRefreshing(false);
  }

  return {
    ...KEYBOARD_SCROLL_PROPS,
    contentContainerStyle: [
      styles.content,
      { maxWidth: CONTENT_WIDTHS[width], paddingBottom: bottom + SPACING.xxl },
    ],
    refreshControl:
      refreshable && Platform.OS !== 'web' ? (
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={handleRefresh}
          tintColor={colors.text}
          colors={[colors.primary]}
          progressBackgroundColor={colors.surface}
        />
      ) : undefined,
  };
}

export function ScreenScrollView({
  width,
  refreshable,
  children,
  ...scrollViewProps
}: BodyProps & ScrollViewProps & { ref?: Ref<ScrollView> }): ReactElement {
  const heading = useContext(ScreenHeadingContext);
  const bodyScrollProps = useBodyScrollProps({ width, refreshable });
  return (
    <ScrollView {...bodyScrollProps} {...scrollViewProps}>
      {heading}
      {children}
    </ScrollView>
  );
}

interface ScreenListProps<Item>
  extends BodyProps, Omit<FlatListProps<Item>, 'ListHeaderComponent'> {
  /** Rendered between the title and the first item. */
  header?: ReactNode;
}

export function ScreenList<Item>({
  width,
  refreshable,
  header,
  ...listProps
}: ScreenListProps<Item>): ReactElement {
  const heading = useContext(ScreenHeadingContext);
  const bodyScrollProps = useBodyScrollProps({ width, refreshable });
  return (
    <FlatList
      {...bodyScrollProps}
      ListHeaderComponent={
        heading || header ? (
          <>
            {heading}
            {header}
          </>
        ) : null
      }
      ListHeaderComponentStyle={styles.listHeader}
      {...listProps}
    />
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    gap: SPACING.md,
    paddingTop: SPACING.xs,
    paddingHorizontal: PAGE_MARGIN,
  },
  listHeader: { gap: SPACING.md },
});
