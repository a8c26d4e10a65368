/** Runs in the page. The network stays up, because a phone has the bundle and its images on disk. */
export function reportOffline() {
  Object.defineProperty(navigator, 'onLine', { value: false });
  window.dispatchEvent(new Event('offline'));
}
