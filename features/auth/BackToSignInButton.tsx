import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button, type ButtonProps } from '@/components/Button';

import { useReturnPath } from './useReturnPath';

export function BackToSignInButton({
  variant = 'text',
}: Pick<ButtonProps, 'variant'>): ReactElement {
  const { t } = useTranslation();
  const returnTo = useReturnPath();
  return (
    <Button
      variant={variant}
      label={t('auth.backToSignIn')}
      onPress={() => router.dismissTo({ pathname: '/sign-in', params: { returnTo } })}
    />
  );
}
