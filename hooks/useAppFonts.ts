import { Anuphan_400Regular } from '@expo-google-fonts/anuphan/400Regular';
import { Anuphan_600SemiBold } from '@expo-google-fonts/anuphan/600SemiBold';
import { Anuphan_700Bold } from '@expo-google-fonts/anuphan/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';

import { FONT_FAMILIES } from '@/constants/typography';

const FONT_SOURCES = {
  [FONT_FAMILIES.regular]: Anuphan_400Regular,
  [FONT_FAMILIES.semibold]: Anuphan_600SemiBold,
  [FONT_FAMILIES.bold]: Anuphan_700Bold,
  ...Ionicons.font,
};

/** Returns true once loading has ended. After a failure the app renders in the system font. */
export function useAppFonts(): boolean {
  const [areFontsLoaded, loadError] = useFonts(FONT_SOURCES);
  return areFontsLoaded || loadError !== null;
}
