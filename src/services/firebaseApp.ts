import { initializeApp, type FirebaseOptions } from 'firebase/app';
import { initializeAuth, type Auth, type Persistence } from 'firebase/auth';
import { initializeFirestore, memoryLocalCache, type Firestore } from 'firebase/firestore';

export function initializeFirebase(
  options: FirebaseOptions,
  persistence: Persistence,
): { auth: Auth; firestore: Firestore } {
  const app = initializeApp(options);
  return {
    auth: initializeAuth(app, { persistence }),
    // The persistent cache needs IndexedDB, which React Native lacks. The transport needs no
    // setting: the SDK's React Native build uses XMLHttpRequest and detects when to long-poll.
    firestore: initializeFirestore(app, { localCache: memoryLocalCache() }),
  };
}
