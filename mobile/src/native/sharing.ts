import Clipboard from '@react-native-clipboard/clipboard';
import Share from 'react-native-share';
import type { Sharing } from '../services/device';
import { convertToFileUrl } from './fileSystem';

export const sharing: Sharing = {
  copyText: (text) => Clipboard.setString(text),

  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },

  async shareCsvFiles(paths) {
    await Share.open({ urls: paths.map(convertToFileUrl), type: 'text/csv', failOnCancel: false });
  },
};
