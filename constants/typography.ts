/** Each weight is its own family, so styles set `fontFamily` and never `fontWeight`. */
export const FONT_FAMILIES = {
  regular: 'Anuphan_400Regular',
  semibold: 'Anuphan_600SemiBold',
  bold: 'Anuphan_700Bold',
} as const;

export type FontWeight = keyof typeof FONT_FAMILIES;

interface TextVariantStyle {
  fontFamily: string;
  fontSize: number;
  lineHeight: number;
}

/** A smaller ratio clips Thai tone marks. */
const LINE_HEIGHT_RATIO = 1.5;

function defineVariant(fontSize: number, weight: FontWeight): TextVariantStyle {
  return { fontFamily: FONT_FAMILIES[weight], fontSize, lineHeight: fontSize * LINE_HEIGHT_RATIO };
}

export const TEXT_VARIANTS = {
  display: defineVariant(28, 'bold'),
  title: defineVariant(20, 'bold'),
  heading: defineVariant(18, 'bold'),
  subheading: defineVariant(16, 'semibold'),
  body: defineVariant(16, 'regular'),
  label: defineVariant(14, 'semibold'),
  bodySmall: defineVariant(14, 'regular'),
  caption: defineVariant(12, 'regular'),
};

export type TextVariant = keyof typeof TEXT_VARIANTS;

export const MAX_FONT_SCALE = 2;
/** Titles start large, so they grow less, as the system's own do. A long word then fits a phone. */
export const MAX_TITLE_FONT_SCALE = 1.4;
