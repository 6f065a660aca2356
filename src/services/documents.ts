/** Each method resolves when the user finishes or cancels. Pages are A4. */
export interface Documents {
  /** Opens the system print dialog. */
  printHtml: (html: string) => Promise<void>;
  /** Renders html as a PDF named fileName and opens the share sheet. */
  sharePdf: (fileName: string, html: string) => Promise<void>;
  /** Writes text as a UTF-8 file named fileName and opens the share sheet. */
  shareCsv: (fileName: string, text: string) => Promise<void>;
  /** Removes the file that the last share left in the cache. */
  removeSharedFiles: () => void;
}

export interface DocumentServices {
  documents: Documents;
}
