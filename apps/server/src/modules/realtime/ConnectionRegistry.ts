import { SOCKET_CLOSE_CODES } from '@townlane/contract';

import type { RealtimeEvent } from './events';
import type { SocketConnection } from './SocketConnection';

/** This instance's connections, by user. */
export class ConnectionRegistry {
  private readonly connectionsByUserId = new Map<string, SocketConnection[]>();

  listConnections(userId: string): SocketConnection[] {
    return this.connectionsByUserId.get(userId) ?? [];
  }

  /** Holds `connection` until it has finished. */
  addConnection(connection: SocketConnection): void {
    const userId = connection.user.id;
    this.connectionsByUserId.set(userId, [...this.listConnections(userId), connection]);
    void connection.finished.then(() => {
      const remaining = this.listConnections(userId).filter((other) => other !== connection);
      if (remaining.length > 0) this.connectionsByUserId.set(userId, remaining);
      else this.connectionsByUserId.delete(userId);
    });
  }

  deliverEvent(event: RealtimeEvent): void {
    if (event.type === 'frame') {
      const connections = event.userIds.flatMap((userId) => this.listConnections(userId));
      for (const connection of connections) connection.sendFrame(event.frame);
      return;
    }

    for (const connection of this.listConnections(event.userId)) {
      if (event.type === 'user_revoked' || event.sessionId === connection.user.sessionId) {
        connection.closeSocket(SOCKET_CLOSE_CODES.sessionRevoked);
      }
    }
  }

  async closeAllConnections(): Promise<void> {
    const connections = [...this.connectionsByUserId.values()].flat();
    for (const connection of connections) connection.closeSocket(SOCKET_CLOSE_CODES.serviceRestart);
    await Promise.all(connections.map((connection) => connection.finished));
  }
}
