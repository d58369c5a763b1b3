import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

export function useDocumentTitle(title: string): void {
  const { t } = useTranslation();
  const isFocused = useIsFocused();
  useEffect(() => {
    if (Platform.OS === 'web' && isFocused) document.title = `${title} · ${t('common.appName')}`;
  }, [title, isFocused, t]);
}
