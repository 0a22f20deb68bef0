import { callGateway } from './callGateway';

afterEach(() => {
  jest.useRealTimers();
});

test('removes the token from an error message, also when it is URL-encoded', async () => {
  const result = callGateway('abc:123', async () => {
    throw new Error('abc:123 failed at /send/abc%3A123');
  });

  await expect(result).rejects.toThrow('[token] failed at /send/[token]');
});

test('rejects a call that has not settled after 10 s', async () => {
  jest.useFakeTimers();
  const result = callGateway('abc:123', () => new Promise(() => {}));

  jest.advanceTimersByTime(10_000);

  await expect(result).rejects.toThrow('The push gateway call exceeded 10000 ms');
});
