import type { Writable } from 'node:stream';

import type { ServerFrame } from '@townlane/contract';
import type { WebSocket } from 'ws';

import type { SessionUser } from '../../http/route';

const MAX_PENDING_TASK_COUNT = 16;
const MAX_BUFFERED_BYTES = 1_048_576;
const HEARTBEAT_INTERVAL_MS = 30_000;
const CLOSE_TIMEOUT_MS = 2_000;

/** One authenticated socket. It bounds the memory that its peer can hold in either direction. */
export class SocketConnection {
  /** Resolves when the socket has closed and its last task has finished. */
  readonly finished: Promise<void>;
  private lastTask = Promise.resolve();
  private pendingTaskCount = 0;
  private isClosing = false;
  private isResponsive = true;

  constructor(
    private readonly socket: WebSocket,
    /** The TCP stream under `socket`. */
    private readonly stream: Writable,
    readonly user: SessionUser,
  ) {
    const heartbeat = setInterval(() => this.checkHeartbeat(), HEARTBEAT_INTERVAL_MS);
    // ws closes the socket itself after a protocol error, such as an oversize frame.
    socket.on('error', () => this.scheduleTermination());
    // ws answers each ping, and its pongs count as buffered bytes.
    socket.on('ping', () => this.terminateIfSlow());
    socket.on('pong', () => (this.isResponsive = true));
    this.finished = new Promise((resolve) => {
      socket.on('close', () => {
        clearInterval(heartbeat);
        resolve(this.lastTask);
      });
    });
  }

  /** Runs `task`, which must not reject, after all earlier tasks. A backlog pauses reading. */
  enqueueTask(task: () => Promise<void>): void {
    if (++this.pendingTaskCount >= MAX_PENDING_TASK_COUNT) this.socket.pause();
    this.lastTask = this.lastTask.then(async () => {
      if (!this.isClosing) await task();
      this.isResponsive = true;
      if (--this.pendingTaskCount === 0 && this.socket.isPaused) this.socket.resume();
    });
  }

  sendFrame(frame: ServerFrame): void {
    // Corking joins the frames of one tick, such as message.new and unread, into one system call.
    this.stream.cork();
    this.socket.send(JSON.stringify(frame));
    process.nextTick(() => {
      this.stream.uncork();
      this.terminateIfSlow();
    });
  }

  /** Also skips the tasks that have not started. */
  closeSocket(code: number): void {
    this.isClosing = true;
    this.socket.close(code);
    this.scheduleTermination();
  }

  private scheduleTermination(): void {
    setTimeout(() => this.socket.terminate(), CLOSE_TIMEOUT_MS).unref();
  }

  private terminateIfSlow(): void {
    if (this.socket.bufferedAmount > MAX_BUFFERED_BYTES) this.socket.terminate();
  }

  private checkHeartbeat(): void {
    if (!this.isResponsive) return this.socket.terminate();
    this.isResponsive = false;
    this.socket.ping();
  }
}
