export const invites = {
  title: 'Invite',
  continue: 'Continue to Tonkla',
  intro: {
    title: 'You are invited',
    message: 'To see the invite, create an account or sign in with the email that was invited.',
    signUpMessage: 'Use the email address that was invited.',
  },
  offer: {
    title: 'Join {{organisation}}',
    sender: '{{name}} invited you · expires {{date}}',
    greenhouses: 'Shared with you',
    accept: 'Accept invite',
    decline: 'Decline',
    confirmDecline: 'Decline invite',
    declineTitle: 'Decline this invite?',
    declineMessage: 'To join {{organisation}} later, you will need an Owner to renew the invite.',
    joined: 'Welcome to {{organisation}}',
  },
  verification: {
    title: 'Verify your email',
    message:
      'An invite is waiting for you. To see it, open the link in our email to {{email}}, then come back here.',
    sending: 'Sending the email…',
    sent: 'Email sent. Look in the spam folder too.',
    sendFailed: 'The email was not sent',
    check: 'I have opened the link',
    notVerified: 'Not verified yet. Open the link in the newest email.',
    resend: 'Send the email again',
  },
  unavailable: {
    notFound: {
      title: 'Invite not found',
      message: 'The link may be incomplete. Ask the sender to share it again.',
    },
    wrongAccount: {
      title: 'This invite is for someone else',
      message: 'It was not sent to {{email}}. Use the address that was invited.',
    },
    expired: {
      title: 'This invite has expired',
      message: 'Ask {{name}} to renew your invite to {{organisation}}. The link stays the same.',
    },
    revoked: {
      title: 'This invite was revoked',
      message: 'To join {{organisation}}, ask an Owner for a new one.',
    },
    declined: {
      title: 'You declined this invite',
      message: 'If you change your mind, ask {{name}} to renew your invite to {{organisation}}.',
    },
    accepted: {
      title: 'This invite has been used',
      message: 'To join {{organisation}} again, ask an Owner for a new one.',
    },
  },
  alreadyMember: {
    title: 'You have already joined',
    message: 'You are a member of {{organisation}}.',
  },
  none: {
    title: 'No invite is waiting',
    message:
      'There is no open invite for {{email}}. Ask an Owner to invite this address, or to renew your invite.',
    memberMessage:
      'You are already a member of {{organisations}}. There is no other invite for {{email}}.',
    checkAgain: 'Check again',
  },
  welcome: {
    title: 'Welcome',
    formerMember: 'You are no longer a member of any organisation.',
    createTitle: 'Set up your farm or school',
    createMessage: 'You become the Owner, and can invite others later.',
    create: 'Create organisation',
    createInstead: 'Create my own organisation',
    noInviteTitle: 'Joining a team or a class?',
    noInviteMessage: 'No invite is waiting yet. Ask the Owner to invite {{email}}.',
    lookupFailed: 'Could not check for invites',
  },
};
