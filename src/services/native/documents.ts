import type { DocumentServices } from '../documents';

export const nativeDocumentServices: DocumentServices = {};
