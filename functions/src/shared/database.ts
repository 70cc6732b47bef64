export type DocumentData = Record<string, unknown>;

export interface DatabaseDocument {
  id: string;
  data: DocumentData;
}

/** Each relies on its automatic index, so `firestore.indexes.json` must not exempt it. Dots separate nested fields. */
export const FILTER_FIELDS = [
  'acceptedBy',
  'accountToken',
  'cellKeys',
  'deleted',
  'isOpen',
  'ledgerId',
  'link.id',
  'memberIds',
  'ownerId',
  'status',
  'tokenHash',
  'userId',
] as const;

export type FilterField = (typeof FILTER_FIELDS)[number];

export interface DocumentFilter {
  field: FilterField;
  operator: '==' | 'array-contains';
  value: string | number | boolean;
}

export interface GroupDocument {
  path: string;
  data: DocumentData;
}

/** One page of the documents in every collection named `collectionId`, ordered by `orderField` and then by path. */
export interface GroupQuery {
  collectionId: string;
  filters: readonly DocumentFilter[];
  orderField: string;
  /** The inclusive upper bound of `orderField`. */
  maxValue: string;
  /** The last document of the previous page. */
  startAfter?: GroupDocument;
  limit: number;
}

/** Every read must precede the first write. */
export interface DatabaseTransaction {
  getDocument: (path: string) => Promise<DocumentData | undefined>;
  setDocument: (path: string, data: DocumentData) => void;
  deleteDocument: (path: string) => void;
}

/** The part of Firestore that handlers use. Every write sets `syncedAt`, and every read omits it. */
export interface Database {
  getDocument: (path: string) => Promise<DocumentData | undefined>;
  listDocuments: (collectionPath: string, filter?: DocumentFilter) => Promise<DatabaseDocument[]>;
  /** Needs a collection group index in `firestore.indexes.json`. */
  listGroupPage: (query: GroupQuery) => Promise<GroupDocument[]>;
  setDocument: (path: string, data: DocumentData) => Promise<void>;
  /** Returns false, and changes nothing, when the document exists. */
  createDocument: (path: string, data: DocumentData) => Promise<boolean>;
  /** Adds 1 to `counterField` and merges `data` in one write. It reads nothing, so concurrent calls do not abort. */
  incrementField: (path: string, counterField: string, data: DocumentData) => Promise<void>;
  /** Deletes the document or collection at `path` and everything below it. A failure can leave any part. */
  deleteRecursively: (path: string) => Promise<void>;
  /** `update` runs again after a conflict, so it must have no other side effect. */
  runTransaction: <Result>(update: (transaction: DatabaseTransaction) => Promise<Result>) => Promise<Result>;
}

/** The database or a transaction. */
export type DocumentReader = Pick<Database, 'getDocument'>;
