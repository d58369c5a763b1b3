import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Logo } from '@/components/Logo';
import { PatternBackground } from '@/components/PatternBackground';
import { Text } from '@/components/Text';
import { MAX_WIDTH, PAGE_MARGIN, SPACING } from '@/constants/theme';

import { KEYBOARD_SCROLL_PROPS, KeyboardAvoidingArea } from './KeyboardAvoidingArea';
import { LanguageSwitch } from './LanguageSwitch';
import { OfflineBanner } from './OfflineBanner';
import { useDocumentTitle } from './useDocumentTitle';

interface EntryScreenProps {
  /** The browser tab's title. */
  title: string;
  /** The large logo with the tagline. The default is a small one, which leaves room for a form. */
  largeLogo?: boolean;
  children: ReactNode;
}

/** The scaffold of the screens outside the drawer. It needs no session. */
export function EntryScreen({
  title,
  largeLogo = false,
  children,
}: EntryScreenProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  useDocumentTitle(title);

  return (
    <PatternBackground>
      <KeyboardAvoidingArea>
        <View role="main" style={[styles.frame, { paddingTop: top }]}>
          <OfflineBanner />
          <ScrollView
            {...KEYBOARD_SCROLL_PROPS}
            contentContainerStyle={[styles.content, { paddingBottom: bottom + SPACING.xxl }]}
          >
            <View style={styles.brand}>
              <Logo size={largeLogo ? 116 : 64} />
              <Text
                role={largeLogo ? 'heading' : undefined}
                variant={largeLogo ? 'display' : 'title'}
              >
                {t('common.appName')}
              </Text>
              {largeLogo && <Text align="center">{t('auth.tagline')}</Text>}
            </View>
            {children}
            <View style={styles.languageSwitch}>
              <LanguageSwitch />
            </View>
          </ScrollView>
        </View>
      </KeyboardAvoidingArea>
    </PatternBackground>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1 },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: MAX_WIDTH.dialog + 2 * PAGE_MARGIN,
    gap: SPACING.xl,
    padding: PAGE_MARGIN,
  },
  brand: { alignItems: 'center' },
  languageSwitch: { alignSelf: 'center', width: 220 },
});
