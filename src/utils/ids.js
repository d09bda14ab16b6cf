/**
 * Returns a version 4 UUID for idempotency keys. Hermes has no `crypto`, so the
 * value is not suitable as a secret.
 */
export function createUuid() {
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, symbol => {
    const digits = symbol === 'x' ? '0123456789abcdef' : '89ab';
    return digits[Math.floor(Math.random() * digits.length)];
  });
}
