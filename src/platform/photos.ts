export const PHOTO_MAX_DIMENSION_PX = 1600;
export const PHOTO_MAX_SIZE_BYTES = 2_000_000;

export type PhotoSource = 'camera' | 'library';

export type PhotoPickResult =
  { status: 'picked'; photoId: string } | { status: 'cancelled' | 'denied' };

/** Local photos are addressed by id, because iOS moves the app's directory on each update. */
export interface PhotoService {
  /** Picks or takes a photo, crops it, and stores it durably as a JPEG within the limits above. */
  pickPhoto(source: PhotoSource): Promise<PhotoPickResult>;
  /** Stores downloaded JPEG bytes durably and resolves to their photo id. */
  savePhoto(bytes: Uint8Array<ArrayBuffer>): Promise<string>;
  /** A URI for an image component. */
  getPhotoUri(photoId: string): string;
  /** The photo as a multipart body part, or null if the file no longer exists. */
  readPhoto(photoId: string): Promise<Blob | null>;
  /** Succeeds if the file no longer exists. */
  deletePhoto(photoId: string): Promise<void>;
}
