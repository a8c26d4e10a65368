export default function stopBackend() {
  return globalThis.backendProcess.stop();
}
