import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { CountBadge } from '@/components/CountBadge';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE } from '@/constants/theme';
import { useOpenAlertCount } from '@/hooks/useGreenhouseData';

export function AlertsButton(): ReactElement {
  const { t } = useTranslation();
  const count = useOpenAlertCount();
  return (
    <Touchable
      aria-label={count === 0 ? t('navigation.alerts') : t('navigation.alertsWithCount', { count })}
      feedback="opacity"
      onPress={() => router.navigate('/alerts')}
      style={styles.button}
    >
      <Icon name="notifications-outline" size={26} />
      <CountBadge count={count} style={styles.badge} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: MIN_TOUCH_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  // Centred on the bell's corner, so that "99+" does not cover the bell.
  badge: { position: 'absolute', top: 2, right: 11, transform: [{ translateX: '50%' }] },
});
