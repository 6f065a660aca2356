import { router } from 'expo-router';

export function openImport(id: string): void {
  router.push(`/kuliah/import/${id}`);
}

/** A rowId that the import lacks adds a row. */
export function openRowForm(id: string, rowId: string): void {
  router.push(`/kuliah/import/${id}/row?rowId=${rowId}`);
}

export function openPicture(id: string, pageIndex: number): void {
  router.push(`/kuliah/import/${id}/picture?page=${pageIndex}`);
}

export function openCorners(id: string, pageIndex: number): void {
  router.push(`/kuliah/import/${id}/corners?page=${pageIndex}`);
}
