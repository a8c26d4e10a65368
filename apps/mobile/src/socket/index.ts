export { useIsSocketConnected, useSocket, useSocketConnect, useSocketFrame } from './hooks';
export { SocketClient } from './SocketClient';
export { SocketProvider } from './SocketProvider';
