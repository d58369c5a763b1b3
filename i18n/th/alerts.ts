import type { alerts as english } from '../en/alerts';
import type { Translation } from '../translation';

export const alerts: Translation<typeof english> = {
  offline: 'แสดงรายการล่าสุดที่โหลดไว้',
  filters: {
    active: 'ยังผิดปกติ',
    activeWithCount: 'ยังผิดปกติ {{count}}',
    resolved: 'ปกติแล้ว',
    allGreenhouses: 'ทุกโรงเรือน',
    kind: 'ประเภท',
    allKinds: 'ทุกประเภท',
    clear: 'ล้างตัวกรอง',
    showHidden: 'ดูอีก {{count}} รายการที่ตัวกรองซ่อนไว้',
  },
  kinds: {
    threshold: 'ค่าอยู่นอกเกณฑ์',
    offline: 'กล่องควบคุมขาดการเชื่อมต่อ',
    sensorFault: 'เซนเซอร์ขัดข้อง',
    equipmentFault: 'อุปกรณ์ขัดข้อง',
  },
  advice: {
    offline: 'ตรวจไฟเลี้ยงของกล่องควบคุม แล้วตรวจสัญญาณ WiFi',
    wrongClock: 'ปิดแล้วเปิดกล่องควบคุมใหม่ จากนั้นตรวจเวลาและเขตเวลา',
    sensorFault: 'ตรวจว่าปลั๊กหลวม สายชำรุด หรือขั้วต่อเปียกน้ำหรือไม่',
    equipmentFault: {
      on: 'ตรวจเบรกเกอร์และรีเลย์ หากพืชรอไม่ได้ให้เปิดเครื่องเองก่อน',
      off: 'โปรดไปดูที่เครื่องทันที หากยังทำงานอยู่ให้ตัดไฟ',
    },
  },
  resolved: {
    limit: { high: 'เกณฑ์สูงสุดขณะนั้น {{limit}}', low: 'เกณฑ์ต่ำสุดขณะนั้น {{limit}}' },
    offline: '{{deviceName}} เคยขาดการเชื่อมต่อ',
    wrongClock: 'นาฬิกาของ {{deviceName}} เคยไม่ตรง',
    sensorFault: 'เซนเซอร์วัด{{metric}} เคยขัดข้อง',
  },
  acknowledge: 'รับทราบ',
  acknowledgeAlert: 'รับทราบ: {{title}}',
  acknowledged: 'รับทราบแล้ว',
  acknowledgement: '{{name}} · {{time}}\u00A0น.',
  acknowledgedBy: '{{name}} รับทราบเมื่อ {{time}} น.',
  acknowledgeDone: 'คนอื่นจะเห็นว่าคุณรับเรื่องนี้แล้ว',
  you: 'คุณ',
  justOpened: 'เพิ่งเกิดขึ้น',
  openFor: 'ผ่านมา {{duration}}',
  since: 'ตั้งแต่ {{time}} น.',
  currentValue: 'ล่าสุด\u00A0{{value}}',
  resolvedAfter: 'กลับเป็นปกติ {{time}} น. · เป็นอยู่ {{duration}}',
  ongoing: 'ยังผิดปกติ',
  repeats: 'เกิด {{count}} ครั้ง ตั้งแต่ {{time}} น.',
  showOlder: 'ดูรายการก่อนหน้า',
  empty: {
    active: {
      title: 'ตอนนี้ไม่มีการแจ้งเตือน',
      message: 'Tonkla ตรวจทุกค่าทั้งวันทั้งคืน หากพบสิ่งผิดปกติจะแสดงที่นี่',
      missingLimitsMessage: 'ระบบตรวจเฉพาะค่าที่เปิดเกณฑ์ไว้',
    },
    offline: {
      title: 'ก่อนออฟไลน์ไม่มีการแจ้งเตือน',
      message: 'เชื่อมต่ออินเทอร์เน็ตเพื่อดูว่ามีรายการใหม่หรือไม่',
    },
    resolved: {
      title: 'ยังไม่มีประวัติการแจ้งเตือน',
      message: 'รายการที่กลับเป็นปกติจะย้ายมาที่นี่เอง',
    },
    filtered: {
      title: 'ไม่พบรายการตามตัวกรอง',
      message: 'อาจยังมีการแจ้งเตือนของโรงเรือนอื่นหรือประเภทอื่น',
    },
  },
  announcement: {
    multiple: 'การแจ้งเตือนใหม่ {{count}} รายการ',
    view: 'เปิดดู',
    dismiss: 'ซ่อนการแจ้งเตือนใหม่',
  },
  missingLimits: {
    title: '{{name}} ยังไม่เปิดเกณฑ์แจ้งเตือน',
    titleWithOthers: '{{name}} และอีก {{count}} โรงเรือนยังไม่เปิดเกณฑ์แจ้งเตือน',
    editorMessage: 'หากร้อน เย็น หรือแห้งเกินไป จะไม่มีใครได้รับแจ้ง',
    readerMessage: 'หากร้อนหรือแห้งเกินไป จะไม่มีใครได้รับแจ้ง โปรดขอให้ผู้จัดการตั้งเกณฑ์',
    action: 'ตั้งเกณฑ์',
  },
  pushPermission: {
    title: 'รับการแจ้งเตือนบนเครื่องนี้',
    message: 'หากไม่เปิดไว้ คุณจะรู้ว่ามีสิ่งผิดปกติก็ต่อเมื่อเปิดแอป',
    action: 'เปิดการแจ้งเตือน',
  },
};
