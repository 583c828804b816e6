interface SharedFile {
  fileName: string;
  mimeType: string;
}

/** Hands a file to the system share sheet. */
export interface FileSharing {
  /** `url` is absolute and needs no Authorization header. */
  shareRemoteFile(file: SharedFile & { url: string }): Promise<void>;
  shareTextFile(file: SharedFile & { text: string }): Promise<void>;
  /** Deletes the local copies, which must outlive the share sheet for the receiving app to read. */
  deleteSharedFiles(): void;
}
