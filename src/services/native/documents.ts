import { Directory, File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import type { Documents, DocumentServices } from '../documents';
import { removeIfExists, resolveNamedFile } from './files';

// In points. iOS takes its margins from here, and Android from the document's @page rule.
const A4_PAGE = { width: 595, height: 842, margins: { top: 40, right: 40, bottom: 40, left: 40 } };

const getShareDirectory = () => new Directory(Paths.cache, 'shared-documents');
const removeSharedFiles = () => removeIfExists(getShareDirectory());

/** On Android the receiving app reads the file after the sheet closes, so the next share removes it. */
function prepareSharedFile(fileName: string): File {
  removeSharedFiles();
  const directory = getShareDirectory();
  directory.create();
  return resolveNamedFile(directory, fileName);
}

function isPrintCancellation(error: unknown): boolean {
  return error instanceof Error && 'code' in error && error.code === 'ERR_PRINT_INCOMPLETE';
}

const documents: Documents = {
  async printHtml(html) {
    try {
      await printAsync({ html, ...A4_PAGE });
    } catch (error) {
      if (!isPrintCancellation(error)) throw error;
    }
  },
  async sharePdf(fileName, html) {
    const { uri } = await printToFileAsync({ html, ...A4_PAGE });
    const file = prepareSharedFile(fileName);
    await new File(uri).move(file);
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  },
  async shareCsv(fileName, text) {
    const file = prepareSharedFile(fileName);
    await file.write(text);
    await shareAsync(file.uri, { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' });
  },
  removeSharedFiles,
};

export const nativeDocumentServices: DocumentServices = { documents };
