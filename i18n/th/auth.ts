import type { auth as english } from '../en/auth';
import type { Translation } from '../translation';

export const auth: Translation<typeof english> = {
  tagline: 'ดูแลโรงเรือนได้จากทุกที่',
  email: 'อีเมล',
  password: 'รหัสผ่าน',
  passwordHint: 'อย่างน้อย 8 ตัวอักษร',
  displayName: 'ชื่อของคุณ',
  organisationName: 'ชื่อฟาร์มหรือโรงเรียน',
  organisationNameHint: 'หากได้รับคำเชิญ ไม่ต้องกรอกช่องนี้',
  signIn: 'เข้าสู่ระบบ',
  createAccount: 'สร้างบัญชี',
  signUpTitle: 'สร้างบัญชีใหม่',
  signUpMessage: 'เริ่มใช้กับฟาร์มของคุณ หรือเข้าร่วมทีม',
  backToSignIn: 'กลับไปหน้าเข้าสู่ระบบ',
  useAnotherAccount: 'ใช้บัญชีอื่น',
  forgotPassword: 'ลืมรหัสผ่าน?',
  timedOut: 'ใช้เวลานานกว่าปกติ โปรดตรวจสอบการเชื่อมต่อ',
  reset: {
    title: 'ตั้งรหัสผ่านใหม่',
    message: 'เราจะส่งลิงก์ตั้งรหัสผ่านให้ทางอีเมล',
    submit: 'ส่งลิงก์',
    sentTitle: 'โปรดตรวจสอบอีเมล',
    sentMessage: 'หาก {{email}} มีบัญชีอยู่ ลิงก์จะไปถึงในไม่ช้า ถ้าไม่พบ ลองดูในจดหมายขยะ',
  },
};
