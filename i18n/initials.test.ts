import { getInitials } from './initials';

describe('getInitials', () => {
  it.each([
    ['Demo Owner', 'DO'],
    [' demo farm manager ', 'DF'],
    ['viewer@example.com', 'V'],
    ['เจ้าของ ไร่ทดลอง', 'จร'],
    ['🌱', '🌱'],
    ['', ''],
  ])('abbreviates %j as %j', (name, expected) => {
    expect(getInitials(name)).toBe(expected);
  });
});
