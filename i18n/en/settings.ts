export const settings = {
  profile: {
    edit: 'Change your name',
  },
  display: {
    title: 'Display',
    pushLanguage: {
      same: 'Also used for notifications',
      different: 'Notifications are in Thai. Tap English to change them.',
    },
    appearance: 'Appearance',
    appearances: { system: 'Automatic', light: 'Light', dark: 'Dark' },
  },
  notifications: {
    title: 'Notifications',
    toggle: 'Alert notifications',
    enabled: 'Sent to all your phones',
    notPermitted: 'On, but not yet allowed on this phone',
    disabled: 'Off. Alerts appear only in the app.',
    denied: {
      title: 'This phone blocks notifications',
      message: 'Until you allow them, alerts will only appear inside the app.',
      action: 'Open system settings',
    },
    unsupported: {
      title: 'Notifications need the installed app',
      message:
        'Here, alerts will only appear inside the app. To be notified, sign in to Tonkla on your phone.',
    },
  },
  pushTest: {
    action: 'Send a test notification',
    description: 'Check that alerts reach you',
    sent_one: 'Test sent. It should arrive in a few seconds.',
    sent_other: 'Test sent to {{count}} phones. It should arrive in a few seconds.',
    partlySent: 'The test was sent to only {{sentCount}} of your {{totalCount}} phones.',
    failed: 'The test could not be delivered. Try again in a moment.',
    noPhone: 'No phone is set up yet. Open Tonkla on your phone and allow notifications.',
  },
  organisation: {
    title: 'Organisation',
    role: 'Your role: {{role}}',
    rename: 'Rename organisation',
    name: 'Organisation name',
    join: 'Join or create an organisation',
    invite: 'Invited to {{organisation}}',
    inviteSender: 'By {{name}} · join as {{role}}',
    unverifiedInvite: 'An invite is waiting',
    unverifiedInviteHint: 'Verify your email to see it',
  },
  lastOwner: {
    title: 'You are the only Owner of {{organisation}}',
    message: 'First make someone else an Owner, or delete the organisation.',
    transfer: 'Choose a new Owner',
  },
  leave: {
    action: 'Leave organisation',
    title: 'Leave {{organisation}}?',
    message:
      'You lose access to its greenhouses and alerts at once. To return you need a new invite.',
    revokedInvites: 'Any open invites that you sent will be revoked.',
    confirm: 'Leave',
    done: 'You have left {{organisation}}',
  },
  deleteOrganisation: {
    action: 'Delete organisation',
    title: 'Delete {{organisation}}?',
    message:
      'Its greenhouses, devices, rules, readings and usage log are deleted for every member. Export the readings that you need first.',
    acknowledgement: 'I understand that this cannot be undone',
    done: '{{organisation}} has been deleted',
  },
  deleteAccount: {
    action: 'Delete account',
    title: 'Delete your account?',
    message:
      'You leave every organisation and can no longer sign in. Each organisation keeps its readings, and your name in its usage log. This cannot be undone.',
    password: 'Your password',
    wrongPassword: 'Wrong password.',
    done: 'Your account has been deleted',
  },
  account: 'Account',
  version: 'Tonkla version {{version}}',
};
