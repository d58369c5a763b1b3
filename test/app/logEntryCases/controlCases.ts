import type { ControlLogDetails } from '@/domain/control/contract';
import { buildSchedule, buildSensorRule } from '@/test/builders/control';

import type { LogEntryCases } from './types';

const FAN = { deviceId: 'north', name: 'Fan', kind: 'fan', channel: 1 } as const;
const RULE = buildSensorRule();
const SCHEDULE = buildSchedule();

export const CONTROL_CASES: LogEntryCases<keyof ControlLogDetails> = {
  createEquipment: [
    {
      detail: { after: FAN },
      en: ['User added Fan', 'Fan · Channel 1'],
      th: ['User เพิ่มอุปกรณ์ Fan', 'พัดลม · ช่อง 1'],
    },
  ],
  updateEquipment: [
    {
      detail: { before: { ...FAN, deviceId: 'deleted-device', channel: 3 }, after: FAN },
      en: ['User edited Fan', 'Device: since removed → North', 'Relay channel: 3 → 1'],
      th: ['User แก้ไขอุปกรณ์ Fan', 'กล่องควบคุม: ถูกนำออกแล้ว → North', 'ช่องรีเลย์: 3 → 1'],
    },
  ],
  removeEquipment: [
    {
      detail: { before: FAN },
      en: ['User removed Fan', 'Fan · Channel 1'],
      th: ['User นำอุปกรณ์ Fan ออก', 'พัดลม · ช่อง 1'],
    },
  ],
  switchEquipment: [
    {
      detail: { action: 'off', durationMin: null },
      en: ['User turned off Fan'],
      th: ['User สั่งปิด Fan'],
    },
    {
      detail: { action: 'on', durationMin: 15 },
      en: ['User turned on Fan for 15 min'],
      th: ['User สั่งเปิด Fan นาน 15 นาที'],
    },
  ],
  switchAutomatically: [
    {
      detail: { action: 'on', cause: { kind: 'ruleTriggered', ruleId: RULE.id, rule: RULE } },
      en: ['A rule turned on Fan', 'On when air temp is above 32 °C'],
      th: ['ระบบเปิด Fan ตามกฎ', 'เปิดเมื่ออุณหภูมิ สูงกว่า 32 °C'],
    },
    {
      detail: { action: 'off', cause: { kind: 'ruleReleased', ruleId: RULE.id, rule: RULE } },
      en: [
        'A rule turned off Fan',
        'Reason: air temp below 30 °C',
        'Rule: On when air temp is above 32 °C',
      ],
      th: ['ระบบปิด Fan ตามกฎ', 'สาเหตุ: อุณหภูมิ ต่ำกว่า 30 °C', 'กฎ: เปิดเมื่ออุณหภูมิ สูงกว่า 32 °C'],
    },
    {
      detail: {
        action: 'off',
        cause: { kind: 'ruleReleased', ruleId: SCHEDULE.id, rule: SCHEDULE },
      },
      en: ['A schedule turned off Fan', 'On from 06:00 to 18:00'],
      th: ['ระบบปิด Fan ตามตารางเวลา', 'เปิดตั้งแต่ 06:00 ถึง 18:00'],
    },
    {
      detail: { action: 'off', cause: { kind: 'ruleRemoved', ruleId: RULE.id, rule: RULE } },
      en: [
        'Tonkla turned off Fan',
        'Reason: its rule was removed',
        'Rule: On when air temp is above 32 °C',
      ],
      th: ['ระบบปิด Fan', 'สาเหตุ: กฎถูกลบ', 'กฎ: เปิดเมื่ออุณหภูมิ สูงกว่า 32 °C'],
    },
    {
      detail: { action: 'off', cause: { kind: 'timerEnded' } },
      en: ['Tonkla turned off Fan', 'Reason: time was up'],
      th: ['ระบบปิด Fan', 'สาเหตุ: ครบเวลาที่ตั้งไว้'],
    },
  ],
  setEquipmentMode: [
    {
      detail: { before: 'manual', after: 'auto' },
      en: ['User changed Fan from manual to auto'],
      th: ['User เปลี่ยน Fan จากโหมดสั่งเองเป็นอัตโนมัติ'],
    },
  ],
  saveRule: [
    {
      detail: { before: null, after: RULE },
      en: ['User added a rule for Fan', 'On when air temp is above 32 °C', 'Until below 30 °C'],
      th: ['User เพิ่มกฎให้ Fan', 'เปิดเมื่ออุณหภูมิ สูงกว่า 32 °C', 'จนต่ำกว่า 30 °C'],
    },
    {
      detail: { before: RULE, after: { ...RULE, hysteresis: 3, durationMin: 10 } },
      en: [
        'User changed a rule for Fan',
        'Reverses when: air temp is below 30 °C → air temp is below 29 °C',
        'Time limit: not set → 10 min',
      ],
      th: [
        'User แก้ไขกฎของ Fan',
        'สั่งกลับเมื่อ: อุณหภูมิ ต่ำกว่า 30 °C → อุณหภูมิ ต่ำกว่า 29 °C',
        'ระยะเวลา: ไม่ได้ตั้ง → 10 นาที',
      ],
    },
    {
      detail: { before: SCHEDULE, after: { ...SCHEDULE, cycle: { onMin: 15, offMin: 45 } } },
      en: [
        'User changed a schedule for Fan',
        'On for: not set → 15 min',
        'Off for: not set → 45 min',
      ],
      th: ['User แก้ไขตารางเวลาของ Fan', 'เปิดนาน: ไม่ได้ตั้ง → 15 นาที', 'พักนาน: ไม่ได้ตั้ง → 45 นาที'],
    },
    {
      detail: { before: SCHEDULE, after: { ...SCHEDULE, enabled: false } },
      en: ['User disabled a schedule for Fan', 'On from 06:00 to 18:00', 'Every day'],
      th: ['User ปิดใช้งานตารางเวลาของ Fan', 'เปิดตั้งแต่ 06:00 ถึง 18:00', 'ทุกวัน'],
    },
  ],
  deleteRule: [
    {
      detail: { before: RULE },
      en: ['User deleted a rule for Fan', 'On when air temp is above 32 °C', 'Until below 30 °C'],
      th: ['User ลบกฎของ Fan', 'เปิดเมื่ออุณหภูมิ สูงกว่า 32 °C', 'จนต่ำกว่า 30 °C'],
    },
  ],
};
