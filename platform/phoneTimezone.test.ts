import { getCalendars } from 'expo-localization';

import { getPhoneTimezone } from './phoneTimezone';

describe('getPhoneTimezone', () => {
  it.each([
    ['Europe/Amsterdam', 'Europe/Amsterdam'],
    ['GMT+07:00', 'Asia/Bangkok'],
    [null, 'Asia/Bangkok'],
  ])('maps the reported zone %s to %s', (timeZone, expected) => {
    (getCalendars as jest.Mock).mockReturnValueOnce([{ timeZone }]);

    expect(getPhoneTimezone()).toBe(expected);
  });
});
