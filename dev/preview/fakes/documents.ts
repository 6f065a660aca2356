import type { DocumentServices } from '@/services/documents';

export const previewDocumentServices: DocumentServices = {};
