const realFetch = globalThis.fetch;

afterEach(() => {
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
