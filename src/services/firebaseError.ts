/** `instanceof FirebaseError` is unreliable: a React Native bundle holds two copies of the class. */
export function getFirebaseErrorCode(error: unknown): string | null {
  return error instanceof Error && 'code' in error && typeof error.code === 'string'
    ? error.code
    : null;
}
