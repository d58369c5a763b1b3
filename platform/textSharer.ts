import { Share } from 'react-native';

export interface TextSharer {
  method: 'shareSheet' | 'clipboard';
  /** Rejects on failure. Closing the share sheet is not a failure. */
  shareText: (text: string) => Promise<void>;
}

export const textSharer: TextSharer = {
  method: 'shareSheet',
  async shareText(text) {
    await Share.share({ message: text });
  },
};
