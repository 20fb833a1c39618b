import { randomUUID } from 'expo-crypto';

/** Returns a client-generated UUID, which makes the request that carries it idempotent. */
export function createId(): string {
  return randomUUID();
}
