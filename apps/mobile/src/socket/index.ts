export { useIsSocketConnected, useSocket, useSocketConnect, useSocketFrame } from './hooks';
export type { SocketClient } from './SocketClient';
export { SocketProvider } from './SocketProvider';
