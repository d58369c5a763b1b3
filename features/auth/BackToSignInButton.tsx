import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';

import { useReturnPath } from './useReturnPath';

export function BackToSignInButton(
  buttonProps: Omit<ButtonProps, 'label' | 'onPress'>,
): ReactElement {
  const { t } = useTranslation();
  const returnTo = useReturnPath();
  return (
    <Button
      {...buttonProps}
      label={t('auth.backToSignIn')}
      onPress={() => router.dismissTo({ pathname: '/sign-in', params: { returnTo } })}
    />
  );
}
