import pg from 'pg';

import type { Dependencies } from '../../dependencies';
import { EventDecoder, REALTIME_CHANNEL, type RealtimeEvent } from './events';

const RECONNECT_DELAY_MS = 500;
const HEALTH_CHECK_INTERVAL_MS = 10_000;
const QUERY_TIMEOUT_MS = 10_000;
const LISTEN_SQL = `LISTEN ${REALTIME_CHANNEL}`;

interface EventCallbacks {
  onEvent(event: RealtimeEvent): void;
  /** Events are lost from this call until `isListening` is true again. */
  onDisconnect(): void;
}

/** Holds the instance's LISTEN connection, and reconnects when it is lost. */
export class EventSubscriber {
  isListening = false;
  private client: pg.Client | null = null;
  private timer: NodeJS.Timeout | undefined;

  constructor(
    private readonly dependencies: Dependencies,
    private readonly callbacks: EventCallbacks,
  ) {}

  async startListening(): Promise<void> {
    const client = new pg.Client({
      connectionString: this.dependencies.config.databaseUrl,
      application_name: REALTIME_CHANNEL,
      connectionTimeoutMillis: QUERY_TIMEOUT_MS,
      query_timeout: QUERY_TIMEOUT_MS,
    });
    const decoder = new EventDecoder();
    client.on('error', (error) => this.handleFailure(client, error));
    client.on('notification', ({ payload = '' }) => {
      for (const event of decoder.decodePayload(payload)) this.callbacks.onEvent(event);
    });

    this.client = client;
    await client.connect().then(
      () => this.renewSubscription(client),
      (error) => this.handleFailure(client, error),
    );
  }

  async stopListening(): Promise<void> {
    const { client } = this;
    this.client = null;
    this.isListening = false;
    clearTimeout(this.timer);
    await client?.end();
  }

  /** LISTEN is idempotent, so repeating it also detects a connection that has silently died. */
  private async renewSubscription(client: pg.Client): Promise<void> {
    try {
      await client.query(LISTEN_SQL);
    } catch (error) {
      this.handleFailure(client, error);
    }
    if (client !== this.client) return;
    this.isListening = true;
    this.timer = setTimeout(() => this.renewSubscription(client), HEALTH_CHECK_INTERVAL_MS);
  }

  private handleFailure(client: pg.Client, error: unknown): void {
    if (client !== this.client) return;
    this.dependencies.logger.warn({ err: error }, 'LISTEN connection lost');
    void this.stopListening();
    this.callbacks.onDisconnect();
    this.timer = setTimeout(() => this.startListening(), RECONNECT_DELAY_MS);
  }
}
