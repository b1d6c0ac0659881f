import { shareAsync } from 'expo-sharing';

export const sharing = {
  /** Resolves when the share sheet closes, whether or not the user shared the file. */
  async shareFile(uri, { mimeType, title }) {
    await shareAsync(uri, { mimeType, dialogTitle: title });
  },
};
