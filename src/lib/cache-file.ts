/** The cache file's format: a sequence of records, each after its length as a 32-bit integer. */

const LENGTH_BYTES = 4;

export function joinRecords(records: Uint8Array[]): Uint8Array {
  const totalBytes = records.reduce((sum, record) => sum + LENGTH_BYTES + record.length, 0);
  const content = new Uint8Array(totalBytes);
  const view = new DataView(content.buffer);
  let offset = 0;
  for (const record of records) {
    view.setUint32(offset, record.length);
    content.set(record, offset + LENGTH_BYTES);
    offset += LENGTH_BYTES + record.length;
  }
  return content;
}

/** If a write was interrupted, the last record is incomplete. */
export function splitRecords(content: Uint8Array): Uint8Array[] {
  const view = new DataView(content.buffer, content.byteOffset, content.length);
  const records: Uint8Array[] = [];
  let offset = 0;
  while (offset + LENGTH_BYTES <= content.length) {
    const start = offset + LENGTH_BYTES;
    offset = start + view.getUint32(offset);
    records.push(content.subarray(start, offset));
  }
  return records;
}
