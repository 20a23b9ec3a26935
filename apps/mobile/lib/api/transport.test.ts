import { Unreachable } from './errors';
import { exchangeUpload, TIMEOUT_MS } from './transport';

function startUpload() {
  const request = {
    upload: {},
    status: 0,
    open() {},
    send() {},
    getResponseHeader: () => null,
    abort: jest.fn(() => request.onloadend()),
  };
  jest.spyOn(globalThis, 'XMLHttpRequest').mockReturnValueOnce(request);
  return { request, answer: exchangeUpload({ method: 'POST', url: '/media', headers: {} }, new FormData()) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

it('lets an upload take minutes while it moves, and gives the server time to process it', async () => {
  const { request, answer } = startUpload();
  for (let loaded = 1; loaded <= 20; loaded++) {
    jest.advanceTimersByTime(TIMEOUT_MS - 1);
    request.upload.onprogress({ loaded, total: 20 });
  }
  jest.advanceTimersByTime(4 * TIMEOUT_MS);
  Object.assign(request, { status: 201, responseText: '{"url":"/kept"}' }).onloadend();
  expect(await answer).toEqual({ url: '/kept' });
  expect(request.abort).not.toHaveBeenCalled();
});

it.each([0, 7])('gives up on an upload that stalls after %i of 20 bytes', async (loaded) => {
  const { request, answer } = startUpload();
  if (loaded) request.upload.onprogress({ loaded, total: 20 });
  jest.advanceTimersByTime(TIMEOUT_MS);
  await expect(answer).rejects.toBeInstanceOf(Unreachable);
});
