import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import { RADIUS, SPACING } from '@/constants/theme';
import { useTheme } from '@/hooks/useTheme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { PressSuppressedContext, Touchable } from './Touchable';

interface SwipeableRowProps {
  /** Revealed by a swipe to the left. `children` must offer the same action as a visible control. */
  action: { label: string; icon: IconName; destructive?: boolean; onPress: () => void };
  disabled?: boolean;
  children: ReactNode;
}

export function SwipeableRow({
  action,
  disabled = false,
  children,
}: SwipeableRowProps): ReactElement {
  const { colors } = useTheme();
  // The covered button is not mounted, which keeps it from the tab order and from screen readers.
  const [isRevealed, setIsRevealed] = useState(false);

  function renderAction(swipeable: SwipeableMethods): ReactElement {
    return (
      <View style={styles.actionSlot}>
        {isRevealed && (
          <Touchable
            disabled={disabled}
            style={[
              styles.action,
              { backgroundColor: action.destructive ? colors.error : colors.primary },
            ]}
            onPress={() => {
              swipeable.close();
              action.onPress();
            }}
          >
            <Icon name={action.icon} color="onPrimary" />
            <Text
              variant="caption"
              weight="semibold"
              color="onPrimary"
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    );
  }

  return (
    <Swipeable
      enabled={!disabled || isRevealed}
      overshootRight={false}
      containerStyle={styles.container}
      onSwipeableOpenStartDrag={() => setIsRevealed(true)}
      onSwipeableClose={() => setIsRevealed(false)}
      renderRightActions={(_progress, _translation, swipeable) => renderAction(swipeable)}
    >
      <PressSuppressedContext value={isRevealed}>{children}</PressSuppressedContext>
    </Swipeable>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'visible' },
  actionSlot: { width: 112, paddingLeft: SPACING.sm },
  action: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.row },
});
