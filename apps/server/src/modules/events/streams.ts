import type { ServerResponse } from 'node:http';
import type { Caller } from '../context';

const STREAMS_PER_USER = 5;

/** Under the minute after which proxies and carriers drop a silent connection. */
const HEARTBEAT_MS = 25_000;

/** A reader this far behind is gone or stalled, and would otherwise fill the server's memory. */
const MOST_UNSENT_BYTES = 256 * 1024;

const GOODBYE_MS = 2000;

interface Stream {
  readonly sessionId: string;
  send(text: string): void;
  end(): void;
}

export interface Streams {
  open(caller: Caller, response: ServerResponse): void;
  /** Takes a signal from the database's channel. */
  hear(signal: string): void;
  /** Signals may have been lost: tells every reader to fetch, and checks every session afresh. */
  resync(): void;
  endAll(): void;
}

/** The event streams that are open on this server. */
export function createStreams(isSessionLive: (sessionId: string) => Promise<boolean>): Streams {
  const byUser = new Map<string, Set<Stream>>();
  let closing = false;

  const streamsOf = (userId: string): Iterable<Stream> => byUser.get(userId) ?? [];
  const everyStream = (): Stream[] => [...byUser.values()].flatMap((streams) => [...streams]);

  function endUnlessLive(stream: Stream): void {
    isSessionLive(stream.sessionId).then((isLive) => isLive || stream.end(), stream.end);
  }

  function open({ userId, sessionId, expiresAt }: Caller, response: ServerResponse): void {
    const own = byUser.get(userId) ?? new Set();
    let timer: NodeJS.Timeout | undefined;
    const stream: Stream = {
      sessionId,
      send(text) {
        if (response.writableLength > MOST_UNSENT_BYTES) stream.end();
        else response.write(text);
      },
      end() {
        if (!own.delete(stream)) return;
        if (own.size === 0) byUser.delete(userId);
        clearTimeout(timer);
        // Ending waits for the reader to take what is unsent, which a stalled one never does.
        response.setTimeout(GOODBYE_MS, () => response.destroy()).end();
      },
    };
    const beat = (comment: string): void => {
      const left = expiresAt - Date.now();
      timer = left > HEARTBEAT_MS ? setTimeout(beat, HEARTBEAT_MS, 'beat') : setTimeout(stream.end, left);
      stream.send(`: ${comment}\n\n`);
    };

    byUser.set(userId, own.add(stream));
    response.once('close', stream.end);
    beat('open');
    if (closing || response.destroyed) return stream.end();
    // The oldest is likely a phone's own half-dead connection, so it gives way to the new one.
    if (own.size > STREAMS_PER_USER) [...own][0]?.end();
    // The session may have ended, unheard, since the request was let in.
    endUnlessLive(stream);
  }

  return {
    open,
    hear(signal) {
      const [kind, id, ...userIds] = signal.split(' ');
      for (const stream of [...new Set(userIds)].flatMap((userId) => [...streamsOf(userId)])) {
        if (kind === 'order') stream.send(`event: order\ndata: ${JSON.stringify({ orderId: id })}\n\n`);
        else if (kind === 'changed') stream.send('event: changed\ndata: {}\n\n');
        else if (stream.sessionId === id) stream.end();
      }
    },
    resync() {
      for (const stream of everyStream()) {
        stream.send('event: resync\ndata: {}\n\n');
        endUnlessLive(stream);
      }
    },
    endAll() {
      closing = true;
      for (const stream of everyStream()) stream.end();
    },
  };
}
