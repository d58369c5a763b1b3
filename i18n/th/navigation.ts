import type { navigation as english } from '../en/navigation';
import type { Translation } from '../translation';

export const navigation: Translation<typeof english> = {
  menu: 'เมนูหลัก',
  openMenu: 'เปิดเมนู',
  closeMenu: 'ปิดเมนู',
  dashboard: 'หน้าหลัก',
  greenhouses: 'โรงเรือน',
  alerts: 'การแจ้งเตือน',
  alertsWithCount: 'การแจ้งเตือน ยังไม่รับทราบ {{count}} รายการ',
  compare: 'เปรียบเทียบ',
  export: 'ส่งออกข้อมูล',
  users: 'ผู้ใช้',
  usageLog: 'ประวัติการใช้งาน',
  settings: 'ตั้งค่า',
  signOut: 'ออกจากระบบ',
  language: 'ภาษา',
  switchOrganisation: 'สลับองค์กร',
  membershipEnded: 'คุณไม่ได้เป็นสมาชิกของ {{previous}} แล้ว ขณะนี้กำลังแสดง {{current}}',
  goToDashboard: 'ไปที่หน้าหลัก',
  goToGreenhouse: 'ไปที่หน้าโรงเรือน',
  goToRules: 'ไปที่กฎอัตโนมัติ',
  downloadFailed: 'ดาวน์โหลดหน้านี้ไม่สำเร็จ โปรดตรวจสอบการเชื่อมต่อ',
  notificationChannel: 'การแจ้งเตือนจากโรงเรือน',
  greenhouseStatus: { normal: 'ปกติ', alert: 'ผิดปกติ', noData: 'ไม่มีข้อมูล', noLimits: 'ไม่มีเกณฑ์' },
  noAccess: {
    title: 'คุณไม่มีสิทธิ์ใช้หน้านี้',
    message: 'บทบาทของคุณคือ{{role}} โปรด\u2060ขอสิทธิ์จากเจ้าขององค์กร',
  },
  missingGreenhouse: {
    notFound: 'ไม่พบโรงเรือน',
    removed: 'เปิดโรงเรือนนี้ไม่ได้แล้ว',
    message: 'โรงเรือนนี้ถูกลบไปแล้ว หรือไม่ได้แชร์ให้คุณ',
  },
  notFound: {
    title: 'ไม่พบหน้านี้',
    message: 'ลิงก์อาจเก่าหรือไม่ครบถ้วน',
  },
  crash: {
    title: 'เกิดข้อผิดพลาด',
    message: 'แสดงหน้านี้ไม่ได้ แต่กฎอัตโนมัติและการแจ้งเตือนยังทำงานตามปกติ',
  },
  unsavedChanges: {
    title: 'ออกโดยไม่บันทึกหรือไม่',
    message: 'สิ่งที่แก้ไขในหน้านี้ยังไม่ได้บันทึก',
    discard: 'ไม่บันทึก',
    keepEditing: 'แก้ไขต่อ',
  },
};
