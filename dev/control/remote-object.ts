/** An object whose every method forwards its name and arguments to `callMethod`. */
export function createRemoteObject<T extends object>(
  callMethod: (name: keyof T & string, args: unknown[]) => Promise<unknown>,
): T {
  return new Proxy({} as T, {
    get(_target, name) {
      // With a `then` method, `await` would treat the object itself as a promise.
      if (name === 'then' || typeof name === 'symbol') return undefined;
      return (...args: unknown[]) => callMethod(name as keyof T & string, args);
    },
  });
}
