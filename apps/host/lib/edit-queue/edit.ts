import type {
  ErrorCode,
  FieldError,
  Language,
  TranslationUpdate,
  OccasionCreate,
  OccasionUpdate,
  Photo,
  PhotoUpdate,
  PlaceCreate,
  PlaceUpdate,
  PropertyUpdate,
  SectionCreate,
  SectionUpdate,
} from '@porchlight/api-client';

export type PhotoValues = Pick<Photo, 'id' | 'caption' | 'role'>;

/** One change to a guide. This is a stored format: a breaking change needs a new format version. */
export type Edit = { propertyId: string } & (
  | { type: 'updateProperty'; values: PropertyUpdate }
  | { type: 'createSection'; values: SectionCreate }
  | { type: 'updateSection'; itemId: string; values: SectionUpdate }
  | { type: 'deleteSection'; itemId: string }
  | { type: 'reorderSections'; orderedIds: string[] }
  | { type: 'createPlace'; values: PlaceCreate }
  | { type: 'updatePlace'; itemId: string; values: PlaceUpdate }
  | { type: 'deletePlace'; itemId: string }
  | { type: 'reorderPlaces'; orderedIds: string[] }
  | { type: 'createPhoto'; values: PhotoValues }
  | { type: 'updatePhoto'; itemId: string; values: PhotoUpdate }
  | { type: 'deletePhoto'; itemId: string }
  | { type: 'createOccasion'; values: OccasionCreate }
  | { type: 'updateOccasion'; itemId: string; values: OccasionUpdate }
  | { type: 'deleteOccasion'; itemId: string }
  | { type: 'setTranslation'; itemId: string; lang: Language; values: TranslationUpdate }
  | { type: 'clearTranslation'; itemId: string; lang: Language }
);

export type EditOfType<Type extends string> = Extract<Edit, { type: Type }>;

export interface Rejection {
  /** `superseded`: a later edit sets one of the same fields. */
  code: ErrorCode | 'superseded' | 'photo_file_unreadable';
  fieldErrors: FieldError[];
}

export interface QueuedEdit {
  /** Also the request's `Idempotency-Key`. */
  id: string;
  /** Edits are sent in ascending order of this number. */
  sequence: number;
  createdAt: string;
  edit: Edit;
  /** Null while the edit waits to be sent. */
  rejection: Rejection | null;
}

export function isWaiting(queuedEdit: QueuedEdit): boolean {
  return queuedEdit.rejection === null;
}

export function isCreate(edit: Edit): edit is EditOfType<`create${string}`> {
  return edit.type.startsWith('create');
}

export function isUpdate(edit: Edit): edit is EditOfType<`update${string}`> {
  return edit.type.startsWith('update');
}

export function isDelete(edit: Edit): edit is EditOfType<`delete${string}`> {
  return edit.type.startsWith('delete');
}

export function isPhotoUpload(edit: Edit, photoId: string | null): boolean {
  return edit.type === 'createPhoto' && edit.values.id === photoId;
}

/** Returns the id of the section, place, photo or occasion that `edit` changes, if it has one. */
export function getItemId(edit: Edit): string | null {
  if (isCreate(edit)) {
    return edit.values.id;
  }
  return 'itemId' in edit ? edit.itemId : null;
}

export function getPhotoFileName(photoId: string): string {
  return `${photoId}.jpg`;
}
