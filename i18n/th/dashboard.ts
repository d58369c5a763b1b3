import type { dashboard as english } from '../en/dashboard';
import type { Translation } from '../translation';

export const dashboard: Translation<typeof english> = {
  attention_other: 'ต้องดูแล {{count}} จาก {{total}} หลัง',
  singleAttention: 'มีเรื่องที่ต้องดูแล',
  noAttention: 'ไม่พบสิ่งผิดปกติ',
  noLimits_other: 'ยังไม่ได้ตั้งเกณฑ์ {{count}} หลัง',
  offline: 'แสดงค่าล่าสุดที่โหลดไว้',
  shortcuts: { greenhouse: 'โรงเรือน', alerts: 'แจ้งเตือน', export: 'ส่งออก' },
  alertCount_other: '{{count}} การแจ้งเตือน',
  status: {
    noDevices: 'ยังไม่เชื่อมต่อ',
    noReadings: 'รอค่าแรก',
    stale: 'ไม่มีข้อมูล',
    outOfRange: 'นอกเกณฑ์',
    sensorFault: 'ตรวจเซนเซอร์',
    acknowledgedAlert: 'รับทราบแล้ว',
    nearLimit: 'เฝ้าระวัง',
    inRange: 'ปกติ',
    noLimits: 'ไม่มีเกณฑ์',
  },
  firstGreenhouse: {
    title: 'เพิ่มโรงเรือนหลังแรก',
    message: 'เพียงสามขั้นตอนก็ดูค่าจากโรงเรือนได้',
    greenhouse: { title: 'ตั้งชื่อโรงเรือน', detail: 'เลือกวิธีปลูกและเขตเวลา' },
    device: { title: 'เชื่อมต่อกล่องควบคุม', detail: 'กรอกรหัสจับคู่ในหน้าตั้งค่าของกล่อง' },
    limits: { title: 'ตั้งเกณฑ์แจ้งเตือน', detail: 'เริ่มจากชนิดพืช แล้วปรับตามต้องการ' },
  },
  nothingShared: {
    title: 'ยังไม่มีโรงเรือนที่แชร์ให้คุณ',
    message: 'ขอให้เจ้าของ {{organisation}} แชร์\u2060ให้ แล้วโรงเรือนจะแสดงที่นี่โดยอัตโนมัติ',
  },
};
