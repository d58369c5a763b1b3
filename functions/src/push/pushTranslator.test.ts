import type { Alert } from '@/domain/alerts/types';
import type { Locale } from '@/domain/teams/types';
import { formatAlertText } from '@/i18n/alertText';
import {
  buildAlert,
  buildEquipmentFaultAlert,
  buildOfflineAlert,
  buildSensorFaultAlert,
} from '@/test/builders/alerts';
import { buildGreenhouse } from '@/test/builders/organisation';

import { getPushTranslator } from './pushTranslator';

function formatText(locale: Locale, alert: Alert) {
  return formatAlertText(getPushTranslator(locale), alert, buildGreenhouse());
}

describe('the text of a push', () => {
  it.each([
    ['Too hot: 34.6\u00A0°C', 'maximum is 34\u00A0°C', {}],
    ['Too hot: 34.04\u00A0°C', 'maximum is 34\u00A0°C', { value: 34.04 }],
    ['Too hot: 34.13\u00A0°C', 'maximum is 34.11\u00A0°C', { value: 34.13, limit: 34.11 }],
    [
      'pH too low: 5.3',
      'minimum is 5.5',
      { metric: 'soilPh', bound: 'low', value: 5.3, limit: 5.5 },
    ],
    [
      'VPD too high: 1.76\u00A0kPa',
      'maximum is 1.6\u00A0kPa',
      { metric: 'vpdKpa', value: 1.758, limit: 1.6 },
    ],
    [
      'Too much light: 200,000\u00A0lux',
      'maximum is 80,000\u00A0lux',
      { metric: 'lightLux', value: 200_000, limit: 80_000 },
    ],
  ] as const)('is "%s", "%s"', (title, detail, overrides) => {
    expect(formatText('en', buildAlert(overrides))).toEqual({
      title,
      body: `Melon House · ${detail}`,
    });
  });

  it.each([
    ['ร้อนเกินไป: 34.6\u00A0°C', 'ตั้งไว้ไม่เกิน 34\u00A0°C', buildAlert()],
    ['North controller ขาดการเชื่อมต่อ', 'ส่งค่าล่าสุดเมื่อ 11:51 น.', buildOfflineAlert()],
    ['เซนเซอร์ความชื้นดินขัดข้อง', 'North controller อ่านค่าจากเซนเซอร์นี้ไม่ได้', buildSensorFaultAlert()],
    ['ปิด Drip pump ไม่สำเร็จ', 'เครื่องอาจยังทำงานอยู่', buildEquipmentFaultAlert()],
  ])('in Thai is "%s", "%s"', (title, detail, alert) => {
    expect(formatText('th', alert)).toEqual({ title, body: `Melon House · ${detail}` });
  });

  it.each([
    ['soil', 'Soil too dry: 20\u00A0%'],
    ['hydroponic', 'Substrate too dry: 20\u00A0%'],
  ] as const)('in a %s greenhouse is "%s"', (type, expected) => {
    const alert = buildAlert({ metric: 'soilMoisturePct', bound: 'low', value: 20, limit: 30 });

    const { title } = formatAlertText(getPushTranslator('en'), alert, buildGreenhouse({ type }));

    expect(title).toBe(expected);
  });

  it.each(['A & <B>', '$t(push.test.title)', '{{deviceName}}', "$& $'"])(
    'contains the name %s unchanged',
    (deviceName) => {
      expect(formatText('en', buildOfflineAlert({ deviceName })).title).toBe(
        `${deviceName} is offline`,
      );
    },
  );
});
