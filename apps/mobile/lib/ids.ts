import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. The platform's own `randomUUID` is missing on plain HTTP. */
export function newId(): string {
  const hex = Array.from(getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-4${hex.slice(13, 16)}-a${hex.slice(17, 20)}-${hex.slice(20)}`;
}
