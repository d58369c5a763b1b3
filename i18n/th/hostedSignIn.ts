import type { hostedSignIn as english } from '../en/hostedSignIn';
import type { Translation } from '../translation';

export const hostedSignIn: Translation<typeof english> = {
  open: 'เข้าสู่ระบบผ่านเบราว์เซอร์',
  failures: {
    browserUnavailable: 'เปิดเบราว์เซอร์ไม่ได้ โปรดเข้าสู่ระบบด้วยอีเมลและรหัสผ่าน',
    unexpectedRedirect: 'การเข้าสู่ระบบผ่านเบราว์เซอร์หยุดกลางคัน โปรดเริ่มใหม่',
  },
  title: 'เข้าสู่ระบบแอป Tonkla',
  warning: 'ดำเนินการต่อเฉพาะเมื่อคุณเพิ่งกดเข้าสู่ระบบจากแอป Tonkla ในโทรศัพท์เครื่องนี้',
  confirm: 'ไปต่อในแอป',
  done: {
    title: 'กลับไปที่แอป',
    message: 'แอปจะเปิดขึ้นเอง เราออกจากระบบในเบราว์เซอร์นี้ให้แล้วเพื่อความปลอดภัย',
    openApp: 'เปิดแอป',
  },
  invalidLink: {
    title: 'ลิงก์เข้าสู่ระบบนี้ใช้ไม่ได้',
    message: 'โปรดกลับไปที่แอป Tonkla แล้วแตะ “เข้าสู่ระบบผ่านเบราว์เซอร์” อีกครั้ง',
    openWebsite: 'ใช้งานผ่านเว็บไซต์',
  },
};
