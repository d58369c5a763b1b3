import { getMembershipId } from '@/domain/teams/types';
import { MINUTE_MS } from '@/domain/time';
import { GREENHOUSE_ID, ORG_ID } from '@/test/builders/organisation';
import { createAlertFixture, listPushedTokens, mockNextPushStatus } from '@/test/server/alerts';

const user = { pushTokens: [{ platform: 'ios' as const, token: 'viewer-token' }] };

describe('the recipients of a push', () => {
  it.each([
    ['all greenhouses', { user }],
    ['this greenhouse', { user, greenhouseIds: [GREENHOUSE_ID] }],
  ])('include a member with access to %s', async (_description, options) => {
    const { context, sendValues } = await createAlertFixture();
    await context.addMember('viewer', options);

    await sendValues('airHumidityPct', [90]);

    expect(listPushedTokens(context)).toEqual(['owner-token', 'viewer-token']);
  });

  it.each([
    ['restricted to another greenhouse', { user, greenhouseIds: ['other-greenhouse'] }],
    ['of another organisation', { user, orgId: 'other-organisation' }],
    ['with notifications off', { user: { ...user, notificationsEnabled: false } }],
  ])('exclude a member %s', async (_description, options) => {
    const { context, sendValues } = await createAlertFixture();
    await context.addMember('viewer', options);

    await sendValues('airHumidityPct', [90]);

    expect(listPushedTokens(context)).toEqual(['owner-token']);
  });

  it('exclude a member who is removed before the retry', async () => {
    const { context, sendValues } = await createAlertFixture();
    await context.addMember('viewer', { user });
    mockNextPushStatus(context, () => 'failed');
    await sendValues('airHumidityPct', [90]);
    await context.firestore.doc(`memberships/${getMembershipId(ORG_ID, 'viewer')}`).delete();
    context.advanceTime(MINUTE_MS);

    await context.runJob('runMinuteJob');

    expect(listPushedTokens(context)).toEqual(['owner-token']);
  });

  it('each get the text in their own language', async () => {
    const { context, sendValues } = await createAlertFixture();
    await context.addMember('viewer', { user: { ...user, locale: 'th' } });

    await sendValues('airHumidityPct', [90]);

    expect(context.pushSender.sentPushes).toMatchObject([
      { tokens: [{ token: 'viewer-token' }], title: 'อากาศชื้นเกินไป: 90\u00A0%' },
      { tokens: [{ token: 'owner-token' }], title: 'Air too humid: 90\u00A0%' },
    ]);
  });

  it.each([
    ['unregistered', 0],
    ['failed', 1],
  ] as const)('after the result %s keep %d tokens', async (status, expected) => {
    const { context, sendValues } = await createAlertFixture();
    mockNextPushStatus(context, () => status);

    await sendValues('airHumidityPct', [90]);

    const owner = await context.getDocument('users', 'owner');
    expect(owner?.pushTokens).toHaveLength(expected);
  });
});
