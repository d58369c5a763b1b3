import { useEffect, useRef } from 'react';
import type { ScrollView } from 'react-native';

type Scrollable = Pick<ScrollView, 'flashScrollIndicators'>;

export interface ScrollIndicatorProps {
  ref: (scrollable: Scrollable | null) => void;
  persistentScrollbar: boolean;
}

/** Shows a scroll bar before the first drag: always on Android, and on iOS when `isShown` turns true. */
export function useScrollIndicator(isShown: boolean): ScrollIndicatorProps {
  const scrollableRef = useRef<Scrollable | null>(null);
  useEffect(() => {
    if (isShown) scrollableRef.current?.flashScrollIndicators();
  }, [isShown]);

  return {
    ref: (scrollable) => {
      scrollableRef.current = scrollable;
    },
    persistentScrollbar: true,
  };
}
