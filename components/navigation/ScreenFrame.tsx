import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { MAX_WIDTH, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { OfflineBanner } from './OfflineBanner';
import { useDocumentTitle } from './useDocumentTitle';

interface ScreenFrameProps {
  title: string;
  header: ReactNode;
  children: ReactNode;
}

/** The bottom inset is left to the body, whose content scrolls under the home indicator. */
export function ScreenFrame({ title, header, children }: ScreenFrameProps): ReactElement {
  const { colors } = useTheme();
  const { top, left, right } = useSafeAreaInsets();
  useDocumentTitle(title);

  return (
    <KeyboardAvoidingArea>
      <View
        role="main"
        style={[
          styles.frame,
          {
            backgroundColor: colors.background,
            paddingTop: top,
            paddingLeft: left,
            paddingRight: right,
          },
        ]}
      >
        <View style={styles.header}>{header}</View>
        <OfflineBanner />
        {children}
      </View>
    </KeyboardAvoidingArea>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH.page,
    minHeight: 60,
    padding: SPACING.xs,
    paddingHorizontal: SPACING.sm,
  },
});
