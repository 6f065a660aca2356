import type { DocumentServices } from '@/services/documents';

export function createFakeDocumentServices() {
  return {
    documents: {
      printHtml: jest.fn(async (_html: string) => undefined),
      sharePdf: jest.fn(async (_fileName: string, _html: string) => undefined),
      shareCsv: jest.fn(async (_fileName: string, _text: string) => undefined),
      removeSharedFiles: jest.fn(),
    },
  } satisfies DocumentServices;
}
