import { File } from 'expo-file-system';
import { openURL } from 'expo-linking';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { createExportFile } from './files.js';

// In points. Only iOS reads `margins`; Android uses the document's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

const SMS_URL_PREFIX = Platform.OS === 'ios' ? 'sms:&body=' : 'sms:?body=';

export const sharing = {
  shareText: (message) => Share.share({ message }),
  sendSms: (text) => openURL(SMS_URL_PREFIX + encodeURIComponent(text)),
  shareFile: (uri, { mimeType }) => shareAsync(uri, { mimeType }),
};

export const printing = {
  toPdf: async (html, fileName) => {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const outputFile = createExportFile(fileName);
    await new File(uri).move(outputFile, { overwrite: true });
    return outputFile.uri;
  },
};
