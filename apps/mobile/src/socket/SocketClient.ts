import { serverFrameSchema, type ClientFrame, type ServerFrame } from '@townlane/contract';

import type { Unsubscribe } from '@/device';

import { getRetryDelayMs } from './getRetryDelayMs';

export interface SocketTimings {
  heartbeatIntervalMs: number;
  /** Bounds the handshake and the wait for a pong. */
  responseTimeoutMs: number;
  getRetryDelayMs(retryCount: number): number;
}

const DEFAULT_TIMINGS: SocketTimings = {
  heartbeatIntervalMs: 20_000,
  responseTimeoutMs: 10_000,
  getRetryDelayMs,
};

/** Returns undefined for an unknown frame, which a newer server may send. */
function parseFrame(data: unknown): ServerFrame | undefined {
  try {
    return serverFrameSchema.parse(JSON.parse(String(data)));
  } catch {
    return undefined;
  }
}

/** Keeps one WebSocket open between `startConnection` and `stopConnection`. */
export class SocketClient {
  /** True once the server has answered a ping on the current socket. */
  isConnected = false;
  private socket: WebSocket | null = null;
  /** Identifies the current attempt, so that the late events of an earlier one are ignored. */
  private attemptId = 0;
  private retryCount = 0;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private readonly frameListeners = new Set<(frame: ServerFrame) => void>();
  private readonly statusListeners = new Set<(isConnected: boolean) => void>();

  constructor(
    /** Called for each attempt, because the URL holds a single-use token. */
    private readonly fetchUrl: () => Promise<string>,
    readonly timings = DEFAULT_TIMINGS,
  ) {}

  /** Connects at once, replacing any current connection. */
  startConnection(): void {
    this.stopConnection();
    this.retryCount = 0;
    void this.openSocket();
  }

  stopConnection(): void {
    this.attemptId++;
    clearTimeout(this.timer);
    this.socket?.close();
    this.socket = null;
    this.setConnected(false);
  }

  /** Abandons the current connection, and connects again after the backoff delay. */
  scheduleReconnect(): void {
    this.stopConnection();
    this.setTimer(() => this.openSocket(), this.timings.getRetryDelayMs(this.retryCount++));
  }

  /** Drops `frame` while disconnected. */
  sendFrame(frame: ClientFrame): void {
    if (this.isConnected) this.socket?.send(JSON.stringify(frame));
  }

  addFrameListener(listener: (frame: ServerFrame) => void): Unsubscribe {
    this.frameListeners.add(listener);
    return () => void this.frameListeners.delete(listener);
  }

  addStatusListener(listener: (isConnected: boolean) => void): Unsubscribe {
    this.statusListeners.add(listener);
    return () => void this.statusListeners.delete(listener);
  }

  private async openSocket(): Promise<void> {
    const { attemptId } = this;
    const url = await this.fetchUrl().catch(() => null);
    if (attemptId !== this.attemptId) return;
    if (url === null) return this.scheduleReconnect();

    const socket = new WebSocket(url);
    this.socket = socket;
    this.setTimer(() => this.scheduleReconnect(), this.timings.responseTimeoutMs);
    socket.onopen = () => {
      if (socket === this.socket) this.sendPing(socket);
    };
    socket.onmessage = ({ data }) => {
      const frame = parseFrame(data);
      if (frame && socket === this.socket) this.handleFrame(socket, frame);
    };
    socket.onerror = socket.onclose = () => {
      if (socket === this.socket) this.scheduleReconnect();
    };
  }

  /** iOS reports a dead socket late, and React Native exposes no protocol-level pong. */
  private sendPing(socket: WebSocket): void {
    socket.send(JSON.stringify({ type: 'ping' } satisfies ClientFrame));
    this.setTimer(() => this.scheduleReconnect(), this.timings.responseTimeoutMs);
  }

  private handleFrame(socket: WebSocket, frame: ServerFrame): void {
    if (frame.type !== 'pong') {
      for (const listener of this.frameListeners) listener(frame);
      return;
    }
    this.retryCount = 0;
    this.setTimer(() => this.sendPing(socket), this.timings.heartbeatIntervalMs);
    this.setConnected(true);
  }

  private setTimer(callback: () => void, delayMs: number): void {
    clearTimeout(this.timer);
    this.timer = setTimeout(callback, delayMs);
  }

  private setConnected(isConnected: boolean): void {
    if (isConnected === this.isConnected) return;
    this.isConnected = isConnected;
    for (const listener of [...this.statusListeners]) listener(isConnected);
  }
}
