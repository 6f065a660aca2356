/** In the preview a shared file is a download, and a PDF is the HTML that the phone would print. */
import type { DocumentServices } from '@/services/documents';

async function downloadText(fileName: string, text: string, type: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = fileName;
  link.click();
}

export const previewDocumentServices: DocumentServices = {
  documents: {
    printHtml: (html) => downloadText('print.html', html, 'text/html'),
    sharePdf: (fileName, html) => downloadText(`${fileName}.html`, html, 'text/html'),
    shareCsv: (fileName, text) => downloadText(fileName, text, 'text/csv'),
    // The browser owns downloads, so there is no copy to remove.
    removeSharedFiles: () => undefined,
  },
};
