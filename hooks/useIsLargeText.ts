import { useWindowDimensions } from 'react-native';

const MAX_NORMAL_FONT_SCALE = 1.4;

/** Whether the phone's text size leaves too little width for two texts side by side. */
export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale > MAX_NORMAL_FONT_SCALE;
}
