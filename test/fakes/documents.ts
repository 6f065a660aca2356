import type { DocumentServices } from '@/services/documents';

export function createFakeDocumentServices() {
  return {} satisfies DocumentServices;
}
