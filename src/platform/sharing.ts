export interface SharingService {
  shareText(message: string): Promise<void>;
  /** Offers `content` as a UTF-8 CSV file named `fileName`. */
  shareCsvFile(fileName: string, content: string): Promise<void>;
  /** A shared file stays until this call, because the receiving app may read it much later. */
  deleteSharedFiles(): Promise<void>;
}
