import { FieldValue, type Firestore } from 'firebase-admin/firestore';

import type { PushSender } from '@/functions/src/push/pushSender';

import type { SentPush } from './FakePushSender';

const COLLECTION_NAME = 'devSentPushes';

type PushContent = Omit<SentPush, 'tokens'>;

/** Prints and stores each message. Emulated functions are separate processes and share no memory. */
export function createFirestorePushSender(firestore: Firestore): PushSender {
  return {
    async send(tokens, title, body, data) {
      console.log(`Push (token count ${tokens.length}): ${title} | ${body}`);
      await firestore.collection(COLLECTION_NAME).add({
        tokens: tokens.map(({ token }) => token),
        content: { title, body, data } satisfies PushContent,
        sentAt: FieldValue.serverTimestamp(),
      });
      return tokens.map((pushToken) => ({ pushToken, status: 'sent' }));
    },
  };
}

/** The stored messages that were addressed to `token`, oldest first. */
export async function listSentPushes(firestore: Firestore, token: string): Promise<PushContent[]> {
  const { docs } = await firestore
    .collection(COLLECTION_NAME)
    .where('tokens', 'array-contains', token)
    .orderBy('sentAt')
    .get();
  return docs.map((snapshot) => snapshot.get('content'));
}
