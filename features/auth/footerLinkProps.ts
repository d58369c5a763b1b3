import type { ButtonProps } from '@/components/Button';
import { SPACING } from '@/constants/theme';

/** For a link that ends a card. Its touch target overlaps the gap above it and the card's padding. */
export const FOOTER_LINK_PROPS = {
  variant: 'text',
  compact: true,
  style: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
} satisfies Partial<ButtonProps>;
