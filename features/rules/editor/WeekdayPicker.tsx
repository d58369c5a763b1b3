import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useChoiceBinding } from '@/components/form/fieldBindings';
import { FieldMessage } from '@/components/form/FieldMessage';
import { toggleValue } from '@/components/options';
import { Pill } from '@/components/Pill';
import { SPACING } from '@/constants/theme';
import { ISO_WEEKDAYS } from '@/domain/control/schedules';
import { useFormatters } from '@/hooks/useFormatters';

/** Belongs in a `form.AppField`. Seven 48 dp targets do not fit a phone's card, so they wrap. */
export function WeekdayPicker(): ReactElement {
  const { t } = useTranslation();
  const { getWeekdayName } = useFormatters();
  const { value, onChange, error } = useChoiceBinding<number[]>();
  return (
    <View>
      <View role="group" aria-label={t('rules.editor.weekdays')} style={styles.grid}>
        {ISO_WEEKDAYS.map((weekday) => (
          <Pill
            key={weekday}
            role="checkbox"
            aria-checked={value.includes(weekday)}
            aria-label={getWeekdayName(weekday, 'long')}
            label={getWeekdayName(weekday)}
            selected={value.includes(weekday)}
            onPress={() =>
              onChange(toggleValue(value, weekday).sort((first, second) => first - second))
            }
            style={styles.cell}
          />
        ))}
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { minWidth: '25%', paddingHorizontal: SPACING.xs },
});
