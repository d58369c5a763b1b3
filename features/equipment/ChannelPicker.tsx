import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChoiceBinding } from '@/components/form/fieldBindings';
import { FieldMessage } from '@/components/form/FieldMessage';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING, type ColorName } from '@/constants/theme';
import type { Equipment } from '@/domain/control/equipment/types';
import { RELAY_CHANNELS } from '@/domain/control/limits';
import { useTheme } from '@/hooks/useTheme';

const CELL_COLORS = {
  free: { fill: 'surface', border: 'outline', content: 'text' },
  selected: { fill: 'primary', border: 'primary', content: 'onPrimary' },
  taken: { fill: 'surfaceMuted', border: 'surfaceMuted', content: 'textSecondary' },
} as const satisfies Record<string, Record<string, ColorName>>;

/** Belongs in a `form.AppField`. `deviceEquipment` is the other equipment of the chosen device. */
export function ChannelPicker({ deviceEquipment }: { deviceEquipment: Equipment[] }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { value, onChange, error } = useChoiceBinding<number>();

  function renderChannel(channel: number): ReactElement {
    const name = deviceEquipment.find((equipment) => equipment.channel === channel)?.name;
    const isTaken = name !== undefined;
    const isSelected = channel === value && !isTaken;
    const availability = isTaken ? 'taken' : 'free';
    const { fill, border, content } = CELL_COLORS[isSelected ? 'selected' : availability];
    return (
      <Touchable
        key={channel}
        role="radio"
        aria-checked={isSelected}
        aria-label={t(`equipment.form.${availability}ChannelLabel`, { channel, name })}
        disabled={isTaken}
        onPress={() => onChange(channel)}
        style={[
          styles.cell,
          isTaken && styles.takenCell,
          { backgroundColor: colors[fill], borderColor: colors[border] },
        ]}
      >
        <Text variant="heading" color={content}>
          {channel}
        </Text>
        {isTaken && (
          <Text variant="caption" color={content} align="center" numberOfLines={2}>
            {name}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <View>
      <Text variant="label">{t('equipment.form.channel')}</Text>
      <View role="radiogroup" aria-label={t('equipment.form.channel')} style={styles.grid}>
        {RELAY_CHANNELS.map(renderChannel)}
      </View>
      <FieldMessage error={error} hint={t('equipment.form.channelHint')} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginVertical: SPACING.xs },
  cell: {
    flexGrow: 1,
    flexBasis: '21%',
    minHeight: 56,
    alignItems: 'center',
    justifyContent: 'center',
    padding: SPACING.xs,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
  // Aligns the channel numbers of a row whose names have different line counts.
  takenCell: { justifyContent: 'flex-start' },
});
