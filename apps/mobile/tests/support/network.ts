const realFetch = globalThis.fetch;
const suspendedRequests = [];

afterEach(() => {
  for (const rejectRequest of suspendedRequests.splice(0))
    rejectRequest(new Error('The test ended'));
  globalThis.fetch = realFetch;
});

/**
 * Makes the app's requests whose "METHOD /path" matches `pattern` fail with `status`, until the
 * returned function is called or the test ends.
 */
export function failRequests(pattern: RegExp, status = 503) {
  globalThis.fetch = async (request: Request, options) => {
    const isMatch = pattern.test(`${request.method} ${new URL(request.url).pathname}`);
    return isMatch ? new Response('', { status }) : realFetch(request, options);
  };
  return () => {
    globalThis.fetch = realFetch;
  };
}

/** Leaves the app's requests unanswered until the test ends. */
export function suspendRequests() {
  globalThis.fetch = () => new Promise((_resolve, reject) => suspendedRequests.push(reject));
}
