import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

interface LayoutWidth {
  /** 0 until the first layout. */
  width: number;
  onLayout: (event: LayoutChangeEvent) => void;
}

export function useLayoutWidth(): LayoutWidth {
  const [width, setWidth] = useState(0);

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    // On the web, a screen that is hidden under another measures 0.
    if (layout.width > 0) setWidth(layout.width);
  }

  return { width, onLayout: handleLayout };
}
