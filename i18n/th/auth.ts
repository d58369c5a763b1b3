import type { auth as english } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof english> = {
  tagline: 'ดูแลโรงเรือนได้จากทุกที่',
  email: 'อีเมล',
  password: 'รหัสผ่าน',
  passwordHint: 'อย่างน้อย 8 ตัวอักษร',
  displayName: 'ชื่อของคุณ',
  organisationName: 'ชื่อฟาร์มหรือโรงเรียน',
  signIn: 'เข้าสู่ระบบ',
  createAccount: 'สร้างบัญชี',
  signUpTitle: 'สร้างบัญชีใหม่',
  signUpMessage: 'คุณจะเป็นเจ้าของ และเชิญคนอื่นเข้าร่วมได้ภายหลัง',
  backToSignIn: 'กลับไปหน้าเข้าสู่ระบบ',
  useAnotherAccount: 'ใช้บัญชีอื่น',
  forgotPassword: 'ลืมรหัสผ่าน?',
  timedOut: 'ใช้เวลานานกว่าปกติ โปรดตรวจสอบการเชื่อมต่อ',
  reset: {
    title: 'ตั้งรหัสผ่านใหม่',
    message: 'เราจะส่งลิงก์สำหรับตั้งรหัสผ่านใหม่ให้ทางอีเมล',
    submit: 'ส่งลิงก์',
    sentTitle: 'โปรดตรวจสอบอีเมล',
    sentMessage: 'หาก {{email}} มีบัญชีอยู่ คุณจะได้รับลิงก์ในอีกสักครู่ ถ้าไม่พบ ลองดูในจดหมายขยะ',
  },
};
