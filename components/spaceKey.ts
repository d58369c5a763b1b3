import type { KeyboardEvent } from 'react';
import { Platform } from 'react-native';

/** react-native-web activates only buttons with Space; switches, radios and checkboxes need it too. */
export function getSpaceKeyProps(onPress: () => void): object {
  if (Platform.OS !== 'web') return {};
  return {
    onKeyDown: (event: KeyboardEvent) => {
      if (event.key !== ' ') return;
      event.preventDefault();
      if (!event.repeat) onPress();
    },
  };
}
