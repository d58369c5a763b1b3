import type { TeamLogDetails } from '@/domain/teams/contract';
import type { AccessDescription } from '@/domain/teams/types';
import { DAY_MS } from '@/domain/time';
import { NOW } from '@/test/builders/organisation';

import type { LogEntryCases } from './types';

const VIEWER: AccessDescription = { role: 'viewer', greenhouseNames: ['South'] };
const MANAGER: AccessDescription = { role: 'manager', greenhouseNames: null };

export const TEAM_CASES: LogEntryCases<keyof TeamLogDetails> = {
  createOrganisation: [{ detail: {}, en: ['User created Target'], th: ['User สร้างองค์กร Target'] }],
  renameOrganisation: [
    {
      detail: { before: 'Old', after: 'New' },
      en: ['User renamed the organisation Old to New'],
      th: ['User เปลี่ยนชื่อองค์กรจาก Old เป็น New'],
    },
  ],
  updateMember: [
    {
      detail: { before: VIEWER, after: MANAGER },
      en: [
        'User changed the access of Target',
        'Role: Viewer → Manager',
        'Greenhouses: South → All greenhouses',
      ],
      th: ['User เปลี่ยนสิทธิ์ของ Target', 'บทบาท: ผู้เข้าชม → ผู้จัดการ', 'โรงเรือน: South → ทุกโรงเรือน'],
    },
  ],
  removeMember: [
    {
      detail: { before: VIEWER },
      en: ['User removed the member Target', 'Viewer · South'],
      th: ['User นำ Target ออกจากองค์กร', 'ผู้เข้าชม · South'],
    },
  ],
  leaveOrganisation: [
    {
      detail: { before: VIEWER },
      en: ['User left the organisation', 'Viewer · South'],
      th: ['User ออกจากองค์กร', 'ผู้เข้าชม · South'],
    },
  ],
  deleteAccount: [
    {
      detail: { before: VIEWER },
      en: ['User deleted their account', 'Viewer · South'],
      th: ['User ลบบัญชีของตนเอง', 'ผู้เข้าชม · South'],
    },
  ],
  updateDisplayName: [
    {
      detail: { before: 'Old', after: 'New' },
      en: ['Old changed their name to New'],
      th: ['Old เปลี่ยนชื่อเป็น New'],
    },
  ],
  createInvite: [
    {
      detail: { after: VIEWER },
      en: ['User invited Target', 'Viewer · South'],
      th: ['User เชิญ Target', 'ผู้เข้าชม · South'],
    },
  ],
  revokeInvite: [
    {
      detail: { before: VIEWER },
      en: ['User revoked the invite for Target', 'Viewer · South'],
      th: ['User ยกเลิกคำเชิญของ Target', 'ผู้เข้าชม · South'],
    },
  ],
  renewInvite: [
    {
      detail: { before: NOW, after: NOW + 7 * DAY_MS },
      en: ['User renewed the invite for Target', 'Expires: 11 Jan 2027 → 18 Jan 2027'],
      th: ['User ต่ออายุคำเชิญของ Target', 'ใช้ได้ถึง: 11 ม.ค. 2570 → 18 ม.ค. 2570'],
    },
  ],
  acceptInvite: [
    {
      detail: { before: null, after: VIEWER },
      en: ['User joined with the invite for Target', 'Viewer · South'],
      th: ['User เข้าร่วมองค์กรด้วยคำเชิญของ Target', 'ผู้เข้าชม · South'],
    },
    {
      detail: { before: VIEWER, after: { ...VIEWER, role: 'operator' } },
      en: ['User accepted the invite for Target', 'Role: Viewer → Operator'],
      th: ['User ตอบรับคำเชิญของ Target', 'บทบาท: ผู้เข้าชม → ผู้ปฏิบัติงาน'],
    },
  ],
  declineInvite: [
    {
      detail: { before: VIEWER },
      en: ['Target declined their invite', 'Viewer · South'],
      th: ['Target ปฏิเสธคำเชิญ', 'ผู้เข้าชม · South'],
    },
  ],
};
