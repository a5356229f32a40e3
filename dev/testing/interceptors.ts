import { createDeferred } from './asyncHelpers';

/** Replaces an asynchronous method call. `proceed` makes the original call. */
export type Interceptor = (
  methodName: string,
  proceed: () => Promise<unknown>,
  args: unknown[],
) => Promise<unknown>;

const WRITE_METHOD_NAMES = ['setMany', 'removeMany', 'setItem', 'removeItem'];

export function isStorageWrite(methodName: string): boolean {
  return WRITE_METHOD_NAMES.includes(methodName);
}

export function interceptCalls<Target extends object>(
  target: Target,
  interceptor: Interceptor,
): Target {
  const methods = target as Record<
    string,
    (...args: unknown[]) => Promise<unknown>
  >;
  return new Proxy(target, {
    get:
      (_, methodName: string) =>
      (...args: unknown[]) =>
        interceptor(methodName, () => methods[methodName]!(...args), args),
  });
}

export const passThrough: Interceptor = (_, proceed) => proceed();

/** Rejects the first `count` calls of `failingMethodName` with `error`, without making them. */
export function failCalls(
  failingMethodName: string,
  error = new Error('Injected failure'),
  count = Infinity,
): Interceptor {
  let failureCount = 0;
  return (methodName, proceed) => {
    if (methodName !== failingMethodName || failureCount === count) {
      return proceed();
    }
    failureCount += 1;
    return Promise.reject(error);
  };
}

/** Makes each call of `deferredMethodName` at once, but settles it only after `release()`. */
export function deferResults(deferredMethodName: string): {
  interceptor: Interceptor;
  release: () => void;
} {
  const { promise, resolve } = createDeferred();
  return {
    interceptor: (methodName, proceed) =>
      methodName === deferredMethodName
        ? proceed().finally(() => promise)
        : proceed(),
    release: resolve,
  };
}
