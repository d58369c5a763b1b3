import { renderHook } from '@testing-library/react-native';
import { I18nextProvider } from 'react-i18next';

import type { SwitchCause } from '@/domain/control/commands/types';
import { createRuleCause } from '@/domain/control/rules/ruleSettings';
import type { Rule } from '@/domain/control/rules/types';
import type { Locale } from '@/domain/teams/types';
import { createI18n } from '@/i18n/createI18n';
import {
  buildMoistureRule,
  buildSchedule,
  buildSensorRule,
  USER_CAUSE,
} from '@/test/builders/control';

import { useRuleText } from './useRuleText';

function getRuleText(locale: Locale = 'en') {
  const i18n = createI18n(locale);
  return renderHook(() => useRuleText('soil'), {
    wrapper: ({ children }) => <I18nextProvider i18n={i18n}>{children}</I18nextProvider>,
  }).result.current;
}

function normaliseSpaces(text: string) {
  return text.replace(/\u00A0/g, ' ');
}

describe('describeRule', () => {
  it.each<[string, Rule]>([
    ['When air temp rises above 32 °C, turn Fan on. Turn it off below 30 °C.', buildSensorRule()],
    [
      'When soil moisture falls below 30 %, turn Fan on. Turn it off above 40 %.',
      buildMoistureRule(),
    ],
    [
      'When air temp rises above 32 °C, turn Fan off. Turn it on below 30 °C.',
      buildSensorRule({ action: 'off' }),
    ],
    [
      'When air temp rises above …, turn Fan on. Turn it off below ….',
      buildSensorRule({ value: NaN }),
    ],
    [
      'When air temp rises above 32 °C, turn Fan on. Turn it off after 5 min, or sooner below 30 °C, then wait 5 min before repeating.',
      buildSensorRule({ durationMin: 5 }),
    ],
    [
      'When air temp is above 32 °C between 18:00 and 06:00, turn Fan on. Turn it off below 30 °C. A run ends by 06:00 at the latest.',
      buildSensorRule({ activeFrom: '18:00', activeTo: '06:00' }),
    ],
    ['Keep Fan on from 06:00 to 18:00, every day.', buildSchedule()],
    [
      'Keep Fan on from 22:00 to 02:00 the next day, on Mon, Fri.',
      buildSchedule({ activeFrom: '22:00', activeTo: '02:00', weekdays: [5, 1] }),
    ],
    [
      'Run Fan for 15 min and rest it for 45 min, repeating all day, every day.',
      buildSchedule({ activeFrom: '00:00', activeTo: '00:00', cycle: { onMin: 15, offMin: 45 } }),
    ],
  ])('gives "%s"', (expected, rule) => {
    expect(normaliseSpaces(getRuleText().describeRule(rule, 'Fan'))).toBe(expected);
  });

  it('gives one sentence in Thai', () => {
    const sentence = getRuleText('th').describeRule(buildSensorRule(), 'พัดลม');

    expect(normaliseSpaces(sentence)).toBe('เมื่ออุณหภูมิ สูงกว่า 32 °C ให้เปิด พัดลม และปิดเมื่อต่ำกว่า 30 °C');
  });

  it.each(['<b>Fan</b>', '{{days}}', '$t(common.save)', '$&'])(
    'keeps the name %j as text',
    (name) => {
      expect(getRuleText().describeRule(buildSchedule(), name)).toBe(
        `Keep ${name} on from 06:00\u00A0to\u00A018:00, every day.`,
      );
    },
  );
});

describe('describeCause', () => {
  it.each<[string, SwitchCause]>([
    ['by Test owner', USER_CAUSE],
    ['air temp above 32 °C', createRuleCause('ruleTriggered', buildSensorRule())],
    ['air temp below 30 °C', createRuleCause('ruleReleased', buildSensorRule())],
    ['by schedule', createRuleCause('ruleTriggered', buildSchedule())],
    ['time was up', createRuleCause('ruleTimerEnded', buildSensorRule())],
    ['the sensor stopped working', createRuleCause('sensorFault', buildMoistureRule())],
    ['by Test owner, resumed after a restart', { kind: 'restore', originalCause: USER_CAUSE }],
  ])('gives "%s"', (expected, cause) => {
    expect(normaliseSpaces(getRuleText().describeCause(cause))).toBe(expected);
  });
});
