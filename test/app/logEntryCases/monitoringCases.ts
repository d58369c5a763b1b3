import type { ControlLogDetails } from '@/domain/control/contract';
import type { TeamLogDetails } from '@/domain/teams/contract';
import { DAY_MS } from '@/domain/time';
import type { LogAction } from '@/domain/usageLog/types';
import { buildThreshold } from '@/test/builders/alerts';
import { NOW } from '@/test/builders/organisation';

import type { LogEntryCases } from './types';

type MonitoringAction = Exclude<LogAction, keyof ControlLogDetails | keyof TeamLogDetails>;

const GREENHOUSE = { name: 'North', type: 'soil', timezone: 'Asia/Bangkok' } as const;
const THRESHOLD = buildThreshold({ metric: 'airTempC', min: null, max: 34, enabled: true });

export const MONITORING_CASES: LogEntryCases<MonitoringAction> = {
  updateThreshold: [
    {
      detail: { before: THRESHOLD, after: { ...THRESHOLD, min: -20, max: 0 } },
      en: [
        'User changed the air temp threshold',
        'Minimum: not set → −20 °C',
        'Maximum: 34 °C → 0 °C',
      ],
      th: ['User แก้ไขเกณฑ์ของอุณหภูมิ', 'ต่ำสุด: ไม่ได้ตั้ง → −20 °C', 'สูงสุด: 34 °C → 0 °C'],
    },
    {
      detail: { before: THRESHOLD, after: { ...THRESHOLD, nightLimits: { min: 18, max: null } } },
      en: [
        'User changed the air temp threshold',
        'Night limits: disabled → enabled',
        'Night minimum: not set → 18 °C',
      ],
      th: ['User แก้ไขเกณฑ์ของอุณหภูมิ', 'เกณฑ์กลางคืน: ปิดใช้งาน → เปิดใช้งาน', 'ต่ำสุดกลางคืน: ไม่ได้ตั้ง → 18 °C'],
    },
    {
      detail: { before: THRESHOLD, after: { ...THRESHOLD, enabled: false } },
      en: ['User changed the air temp threshold', 'Alerts: enabled → disabled'],
      th: ['User แก้ไขเกณฑ์ของอุณหภูมิ', 'การแจ้งเตือน: เปิดใช้งาน → ปิดใช้งาน'],
    },
  ],
  updateDayHours: [
    {
      detail: { before: { from: '06:00', to: '18:00' }, after: { from: '06:00', to: '19:30' } },
      en: ['User changed the hours of day and night', 'Night starts: 18:00 → 19:30'],
      th: ['User เปลี่ยนเวลากลางวันและกลางคืน', 'เริ่มกลางคืน: 18:00 → 19:30'],
    },
  ],
  acknowledgeAlert: [
    {
      detail: { kind: 'threshold', bound: 'high', metric: 'airTempC', value: 34.6, limit: 34 },
      en: ['User acknowledged the alert Too hot: 34.6 °C'],
      th: ['User รับทราบการแจ้งเตือน ร้อนเกินไป: 34.6 °C'],
    },
  ],
  exportReadings: [
    {
      detail: {
        startTime: NOW - DAY_MS,
        endTime: NOW,
        timezone: 'Asia/Tokyo',
        metrics: ['airTempC', 'lightLux'],
      },
      en: [
        'User exported the readings of North',
        '10 Jan 2027 14:00 to 11 Jan 2027 14:00',
        'Air temp, Light',
      ],
      th: ['User ส่งออกข้อมูล North', '10 ม.ค. 2570 14:00 ถึง 11 ม.ค. 2570 14:00', 'อุณหภูมิ, แสง'],
    },
  ],
  createGreenhouse: [
    {
      detail: { after: GREENHOUSE },
      en: ['User added the greenhouse North', 'Soil · Bangkok'],
      th: ['User เพิ่มโรงเรือน North', 'ปลูกในดิน · กรุงเทพฯ'],
    },
  ],
  updateGreenhouse: [
    {
      detail: { before: { ...GREENHOUSE, name: 'South' }, after: GREENHOUSE },
      en: ['User edited the greenhouse North', 'Name: South → North'],
      th: ['User แก้ไขโรงเรือน North', 'ชื่อ: South → North'],
    },
  ],
  deleteGreenhouse: [
    {
      detail: { before: GREENHOUSE },
      en: ['User deleted the greenhouse North'],
      th: ['User ลบโรงเรือน North'],
    },
  ],
  createDevice: [
    { detail: {}, en: ['User added the device North'], th: ['User เพิ่มกล่องควบคุม North'] },
  ],
  renameDevice: [
    {
      detail: { before: 'South', after: 'North' },
      en: ['User renamed the device South to North'],
      th: ['User เปลี่ยนชื่อกล่องควบคุมจาก South เป็น North'],
    },
  ],
  removeDevice: [
    { detail: {}, en: ['User removed the device North'], th: ['User นำกล่องควบคุม North ออก'] },
  ],
  renewPairingCode: [
    {
      detail: {},
      en: ['User made a new pairing code for North'],
      th: ['User สร้างรหัสจับคู่ใหม่ให้ North'],
    },
  ],
  rotateDeviceSecret: [
    { detail: {}, en: ['User replaced the secret of North'], th: ['User เปลี่ยนรหัสลับของ North'] },
  ],
  calibrateDevice: [
    {
      detail: { metric: 'lightLux', before: null, after: { scale: 0.0185, offset: 0 } },
      en: ['User calibrated light on North', 'Correction: not set → × 0.0185'],
      th: ['User ปรับเทียบความเข้มแสง ของ North', 'ค่าปรับเทียบ: ไม่ได้ตั้ง → × 0.0185'],
    },
    {
      detail: { metric: 'soilPh', before: { scale: 1, offset: 0.3 }, after: null },
      en: ['User removed the soil pH calibration of North', 'Correction: + 0.3 → not set'],
      th: ['User ยกเลิกการปรับเทียบค่า pH ดิน ของ North', 'ค่าปรับเทียบ: + 0.3 → ไม่ได้ตั้ง'],
    },
  ],
  rejectMetricValue: [
    {
      detail: { metric: 'airTempC', reason: 'outOfRange', receivedValue: -127 },
      en: ['North sent an impossible value for air temp: −127'],
      th: ['North ส่งข้อมูลอุณหภูมิ ที่เป็นไปไม่ได้: −127'],
    },
    {
      detail: { metric: 'soilEcMsCm', reason: 'looksLikeMicrosiemens', receivedValue: 1400 },
      en: ['North sent 1,400 for soil EC, which looks like µS/cm'],
      th: ['North ส่งค่า EC ดิน มาเป็น 1,400 ซึ่งน่าจะเป็นหน่วย µS/cm'],
    },
  ],
};
