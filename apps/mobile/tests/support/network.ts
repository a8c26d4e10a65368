const realFetch = globalThis.fetch;
const suspendedRequests = [];

afterEach(() => {
  for (const rejectRequest of suspendedRequests.splice(0))
    rejectRequest(new Error('The test ended'));
  globalThis.fetch = realFetch;
});

function interceptRequests(pattern: RegExp, handleRequest: typeof fetch) {
  globalThis.fetch = async (request: Request, options) => {
    const isMatch = pattern.test(`${request.method} ${new URL(request.url).pathname}`);
    return isMatch ? handleRequest(request, options) : realFetch(request, options);
  };
  return () => {
    globalThis.fetch = realFetch;
  };
}

/** Leaves the app's requests unanswered until the test ends. */
export function suspendRequests() {
  globalThis.fetch = () => new Promise((_resolve, reject) => suspendedRequests.push(reject));
}

/**
 * Makes the app's requests whose "METHOD /path" matches `pattern` fail with `status`, until the
 * returned function is called or the test ends.
 */
export function failRequests(pattern: RegExp, status = 503) {
  return interceptRequests(pattern, async () => new Response('', { status }));
}

/** As `failRequests`, but the server handles each request before its response is lost. */
export function failResponses(pattern: RegExp) {
  return interceptRequests(pattern, async (request, options) => {
    await realFetch(request, options);
    return new Response('', { status: 504 });
  });
}

/** Collects the URL of each later GET that matches `pattern`, after applying `queryOverrides`. */
export function recordRequests(pattern: RegExp, queryOverrides: Record<string, string> = {}) {
  const urls: URL[] = [];
  interceptRequests(pattern, (request: Request) => {
    const url = new URL(request.url);
    for (const [name, value] of Object.entries(queryOverrides)) url.searchParams.set(name, value);
    urls.push(url);
    return realFetch(url.toString(), { headers: request.headers });
  });
  return urls;
}
