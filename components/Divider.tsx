import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Divider as PaperDivider } from 'react-native-paper';

import { SPACING } from '@/constants/theme';

/** `inset` aligns the line with the content of ListRows in a card without padding. */
export function Divider({ inset = false }: { inset?: boolean }): ReactElement {
  return <PaperDivider bold style={inset && styles.inset} />;
}

const styles = StyleSheet.create({
  inset: { marginHorizontal: SPACING.lg },
});
