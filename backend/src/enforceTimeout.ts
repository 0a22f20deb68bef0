/** Rejects when `promise` has not settled after `timeoutMs`. The operation itself is not cancelled. */
export async function enforceTimeout<Value>(
  promise: Promise<Value>,
  timeoutMs: number,
  operationName: string,
): Promise<Value> {
  let timer: NodeJS.Timeout | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(
      () => reject(new Error(`${operationName} exceeded ${timeoutMs} ms`)),
      timeoutMs,
    );
  });
  try {
    return await Promise.race([promise, timeout]);
  } finally {
    clearTimeout(timer);
  }
}
