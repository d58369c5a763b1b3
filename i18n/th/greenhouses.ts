import type { greenhouses as english } from '../en/greenhouses';
import type { Translation } from '../translation';

export const greenhouses: Translation<typeof english> = {
  title: 'โรงเรือน',
  updated: '{{type}} · อัปเดต {{age}}',
  actions: { history: 'ย้อนหลัง', rules: 'กฎอัตโนมัติ', thresholds: 'เกณฑ์', export: 'ส่งออก' },
  metricStatus: {
    noLimits: 'ไม่มีเกณฑ์',
    inRange: 'ปกติ',
    inRangeBetween: 'ปกติ {{min}}–\u2060{{max}}',
    inRangeFromNegative: 'ปกติ {{min}} ถึง {{max}}',
    amber: { low: 'ใกล้ค่าต่ำสุด {{limit}}', high: 'ใกล้ค่าสูงสุด {{limit}}' },
    red: { low: 'ต่ำกว่า {{limit}}', high: 'สูงกว่า {{limit}}' },
    noSensor: 'ไม่มีเซนเซอร์',
    fault: {
      missing: 'เซนเซอร์ไม่ส่งค่า',
      notANumber: 'อ่านค่าเซนเซอร์ไม่ได้',
      outOfRange: 'ค่าที่เป็นไปไม่ได้: {{value}}',
      looksLikeMicrosiemens: '{{value}} น่าจะเป็น µS/cm',
    },
  },
  noDevices: {
    title: 'ยังไม่มีกล่องควบคุม',
    ownerMessage: 'เชื่อมต่อกล่องควบคุมเพื่อดูค่า',
    memberMessage: 'ค่าจะแสดงเมื่อเจ้าของเชื่อมต่อกล่องควบคุมแล้ว',
  },
  noReadings: {
    title: 'กำลังรอค่าแรก',
    ownerMessage: 'ตรวจไฟเลี้ยงและ WiFi หรือขอรหัสจับคู่ใหม่ในหน้ากล่องควบคุม',
    memberMessage: 'ค่าจะแสดงทันทีที่กล่องควบคุมเชื่อมต่อ',
    action: 'ดูกล่องควบคุม',
  },
  stale: {
    title: 'ไม่มีค่าใหม่ส่งเข้ามา',
    message: 'ตรวจไฟเลี้ยง WiFi และนาฬิกาของกล่องควบคุม',
  },
  add: 'เพิ่มโรงเรือน',
  added: 'เพิ่มโรงเรือนแล้ว',
  edit: 'แก้ไขโรงเรือน',
  editDetail: 'ชื่อ วิธีปลูก และเขตเวลา',
  form: {
    namePlaceholder: 'เช่น โรงเรือนเมลอน',
    unnamed: 'โรงเรือนใหม่',
    type: 'วิธีปลูก',
    timezone: 'เขตเวลา',
    timezoneHint: 'ขณะนี้ที่นั่นเวลา {{time}} น. กราฟและกฎจะใช้เวลานี้',
    timezonesFailed: 'โหลดรายการเขตเวลาไม่สำเร็จ',
  },
  deletion: {
    action: 'ลบโรงเรือน',
    title: 'ลบ {{name}} หรือไม่',
    message:
      'กล่องควบคุม อุปกรณ์ กฎ เกณฑ์ การแจ้งเตือน และค่าที่บันทึกไว้ทั้งหมดจะถูกลบและกู้คืนไม่ได้ หากยังต้องใช้ข้อมูล โปรดส่งออกก่อน',
    devices: 'จะตัดการเชื่อมต่อทันที: {{names}}',
    done: 'ลบโรงเรือนแล้ว',
  },
};
