import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Text as NativeText, StyleSheet } from 'react-native';

import { FONT_FAMILIES } from '@/constants/typography';
import type { TranslationKey } from '@/i18n/createI18n';

import { Text, type TextProps } from './Text';

interface RichTextProps extends Omit<TextProps, 'children'> {
  /** Its translation marks bold parts with `<b>` and `</b>`. */
  translationKey: TranslationKey;
  values?: Record<string, string | number>;
}

/** Splits the translation before it inserts `values`, so markup in a value stays plain text. */
export function RichText({
  translationKey,
  values = {},
  ...textProps
}: RichTextProps): ReactElement {
  const { t, i18n } = useTranslation();
  const template = t(translationKey, { ...values, skipInterpolation: true });
  return (
    <Text {...textProps}>
      {template.split(/<\/?b>/).map((segment, index) => (
        <NativeText key={index} style={index % 2 === 1 && styles.bold}>
          {i18n.services.interpolator.interpolate(segment, values, i18n.language, {})}
        </NativeText>
      ))}
    </Text>
  );
}

const styles = StyleSheet.create({
  bold: { fontFamily: FONT_FAMILIES.bold },
});
