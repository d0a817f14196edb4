import RNPrint from 'react-native-print';

import type { Printing } from '../adapters';

import { convertUriToPath } from './fileSystem';

export const printing: Printing = {
  async printPdf(uri, fileName) {
    // The library treats a value with a scheme as a remote URL.
    await RNPrint.print({ filePath: convertUriToPath(uri), jobName: fileName });
  },
};
