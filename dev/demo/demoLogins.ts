import type { Role } from '@/domain/permissions';

export const DEMO_PASSWORD = 'tonkla-demo';

interface DemoLogin {
  userId: string;
  email: string;
  displayName: string;
}

export const DEMO_LOGINS: Record<Role, DemoLogin> = {
  owner: { userId: 'demo-owner', email: 'owner@example.com', displayName: 'Demo Owner' },
  manager: { userId: 'demo-manager', email: 'manager@example.com', displayName: 'Demo Manager' },
  operator: {
    userId: 'demo-operator',
    email: 'operator@example.com',
    displayName: 'Demo Operator',
  },
  viewer: { userId: 'demo-viewer', email: 'viewer@example.com', displayName: 'Demo Viewer' },
};
