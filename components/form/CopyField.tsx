import { setStringAsync } from 'expo-clipboard';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';

import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { FIELD_PADDING } from './FieldFrame';
import { FieldMessage } from './FieldMessage';

const CONFIRMATION_DURATION_MS = 2500;

interface CopyFieldProps {
  label: string;
  value: string;
  /** Large, spaced characters, for a short code that is typed into another device. */
  prominent?: boolean;
  testID?: string;
}

/** Confirms in place and not with a toast, so that it also works inside a dialog. */
export function CopyField({
  label,
  value,
  prominent = false,
  testID,
}: CopyFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const [status, setStatus] = useState<'idle' | 'copied' | 'failed'>('idle');
  const isCopied = status === 'copied';
  useAnnouncement(isCopied ? t('common.copied') : undefined);

  useEffect(() => {
    if (!isCopied) return undefined;
    const timer = setTimeout(() => setStatus('idle'), CONFIRMATION_DURATION_MS);
    return () => clearTimeout(timer);
  }, [isCopied]);

  async function copyValue(): Promise<void> {
    const wasCopied = await setStringAsync(value).catch(() => false);
    setStatus(wasCopied ? 'copied' : 'failed');
  }

  return (
    <View>
      <View style={[styles.box, { backgroundColor: colors.primaryContainer }]}>
        <View style={styles.textColumn}>
          <View style={styles.labelRow}>
            <Text variant="caption" color="textSecondary">
              {label}
            </Text>
            {isCopied && (
              <Text role="alert" variant="caption" weight="semibold" color="primary">
                {t('common.copied')}
              </Text>
            )}
          </View>
          <Text
            selectable
            testID={testID}
            variant={prominent ? 'display' : 'label'}
            style={prominent && styles.code}
          >
            {value}
          </Text>
        </View>
        <IconButton
          icon={isCopied ? 'checkmark-circle' : 'copy-outline'}
          label={t('common.copyValue', { label })}
          color="primary"
          onPress={copyValue}
        />
      </View>
      <FieldMessage error={status === 'failed' ? t('common.copyFailed') : undefined} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: FIELD_PADDING,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  textColumn: { flex: 1 },
  labelRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.sm },
  code: { letterSpacing: 2 },
});
