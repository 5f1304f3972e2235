import { serverTimestamp, Timestamp, type DocumentData } from 'firebase/firestore';

const TIME_FIELDS = ['createdAt', 'startedAt', 'endedAt', 'startAt', 'endAt', 'deletedAt'];

function mapFields(
  document: object,
  convertValue: (value: unknown, field: string) => unknown,
): DocumentData {
  return Object.fromEntries(
    Object.entries(document).map(([field, value]) => [field, convertValue(value, field)]),
  );
}

/** Converts epoch milliseconds to timestamps. */
export function encodeTimes(document: object): DocumentData {
  return mapFields(document, (value, field) =>
    TIME_FIELDS.includes(field) && typeof value === 'number' ? Timestamp.fromMillis(value) : value,
  );
}

export function encodeDocument(document: object): DocumentData {
  return { ...encodeTimes(document), updatedAt: serverTimestamp() };
}

/** Converts timestamps to whole epoch milliseconds. */
export function decodeTimes(data: DocumentData): DocumentData {
  return mapFields(data, (value) =>
    value instanceof Timestamp ? Math.round(value.toMillis()) : value,
  );
}
