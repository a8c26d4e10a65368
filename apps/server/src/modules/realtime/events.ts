import type { ServerFrame } from '@townlane/contract';

export const REALTIME_CHANNEL = 'townlane_realtime';

// A NOTIFY payload holds under 8,000 bytes, and one message can take three times that.
const MAX_CHUNK_LENGTH = 7_900;

export type RealtimeEvent =
  | { type: 'frame'; userIds: string[]; frame: ServerFrame }
  | { type: 'session_revoked'; userId: string; sessionId: string }
  | { type: 'user_revoked'; userId: string };

/**
 * Splits `events` into payloads of the form "index count base64". The index also keeps them
 * distinct, since PostgreSQL drops a repeated payload within a transaction.
 */
export function encodeEvents(events: RealtimeEvent[]): string[] {
  const text = Buffer.from(JSON.stringify(events)).toString('base64');
  const chunkCount = Math.ceil(text.length / MAX_CHUNK_LENGTH);
  return Array.from({ length: chunkCount }, (_, index) => {
    const chunk = text.slice(index * MAX_CHUNK_LENGTH, (index + 1) * MAX_CHUNK_LENGTH);
    return `${index} ${chunkCount} ${chunk}`;
  });
}

/** Relies on PostgreSQL delivering the payloads of one transaction together and in order. */
export class EventDecoder {
  private text = '';

  /** Returns no events until the last payload of a batch. */
  decodePayload(payload: string): RealtimeEvent[] {
    const [index, chunkCount, chunk = ''] = payload.split(' ');
    this.text = index === '0' ? chunk : this.text + chunk;
    if (Number(index) + 1 !== Number(chunkCount)) return [];
    return JSON.parse(Buffer.from(this.text, 'base64').toString()) as RealtimeEvent[];
  }
}
