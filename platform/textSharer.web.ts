import { setStringAsync } from 'expo-clipboard';

import type { TextSharer } from './textSharer';

export const textSharer: TextSharer = {
  method: 'clipboard',
  async shareText(text) {
    const wasCopied = await setStringAsync(text);
    if (!wasCopied) throw new Error('setStringAsync returned false');
  },
};
