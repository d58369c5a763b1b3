import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useChoiceBinding } from '@/components/form/fieldBindings';
import { FieldMessage } from '@/components/form/FieldMessage';
import { toggleValue } from '@/components/options';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { MIN_TOUCH_SIZE, RADIUS } from '@/constants/theme';
import { ISO_WEEKDAYS } from '@/domain/control/rules/schedules';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';

/** The part of a touch target that lies outside its visible shape. */
const TOUCH_MARGIN = 5;
/** The narrowest window whose card holds seven targets of `MIN_TOUCH_SIZE`. */
const SINGLE_ROW_MIN_WIDTH = 390;

/** Belongs in a `form.AppField`. */
export function WeekdayPicker(): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { getWeekdayName } = useFormatters();
  const { value, onChange, error } = useChoiceBinding<number[]>();
  const { width, fontScale } = useWindowDimensions();
  const isSingleRow = width >= SINGLE_ROW_MIN_WIDTH * Math.max(fontScale, 1);

  function toggleWeekday(weekday: number): void {
    onChange(toggleValue(value, weekday).sort((first, second) => first - second));
  }

  function renderWeekday(weekday: number): ReactElement {
    const isSelected = value.includes(weekday);
    const backgroundColor = isSelected ? colors.primary : colors.surfaceMuted;
    return (
      <Touchable
        key={weekday}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={getWeekdayName(weekday, 'long')}
        feedback="opacity"
        onPress={() => toggleWeekday(weekday)}
        style={[styles.target, isSingleRow ? styles.rowTarget : styles.gridTarget]}
      >
        <View style={[styles.shape, { backgroundColor }]}>
          <Text
            variant="caption"
            weight={isSelected ? 'semibold' : 'regular'}
            color={isSelected ? 'onPrimary' : 'text'}
          >
            {getWeekdayName(weekday)}
          </Text>
        </View>
      </Touchable>
    );
  }

  return (
    <View>
      <View role="group" aria-label={t('rules.editor.weekdays')} style={styles.grid}>
        {ISO_WEEKDAYS.map(renderWeekday)}
      </View>
      <FieldMessage error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginHorizontal: -TOUCH_MARGIN,
    marginTop: -TOUCH_MARGIN,
  },
  target: { minHeight: MIN_TOUCH_SIZE, padding: TOUCH_MARGIN, borderRadius: MIN_TOUCH_SIZE / 2 },
  rowTarget: { flex: 1 },
  gridTarget: { width: '25%' },
  shape: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.pill },
});
