import { useState } from 'react';
import { z } from 'zod';
import { api } from '@/lib/api';
import { ApiError, isOutcomeUnknown } from '@/lib/api/failures';
import { newId } from '@/lib/runtime/ids';
import { parseJson } from '@/lib/runtime/json';
import { readAccountValue, writeAccountValue } from '@/lib/storage/preferences';

interface Intent<Body> {
  key: string;
  body: Body;
  madeAt: number;
}

/** Well within the time that the server remembers a key. By then the user's lists have shown what happened. */
const INTENT_LIFETIME_MS = 12 * 60 * 60 * 1000;

function readIntent<Body>(slot: string, body: z.ZodType<Body>): Intent<Body> | null {
  const stored = z
    .object({ key: z.string(), body, madeAt: z.number() })
    .safeParse(parseJson(readAccountValue(slot)));
  return stored.success && Date.now() - stored.data.madeAt < INTENT_LIFETIME_MS
    ? (stored.data as Intent<Body>)
    : null;
}

export interface SafeCreate<Body, Created> {
  /** What was last sent, while nobody knows whether it arrived. */
  unsettled: Body | null;
  /** While there is an unsettled body, it is the one that is sent. */
  create: (body: Body) => Promise<Created>;
}

/**
 * One intent, one idempotency key, one resource. The intent is stored before it is sent, so leaving the
 * form or losing the app does not forget it. Only the user ever sends it again.
 */
export function useSafeCreate<Body, Created>(
  path: string,
  slot: string,
  schema: z.ZodType<Body>,
): SafeCreate<Body, Created> {
  const [unsettled, setUnsettled] = useState(() => readIntent(slot, schema));

  function settle(): void {
    writeAccountValue(slot, null);
    setUnsettled(null);
  }

  async function create(body: Body): Promise<Created> {
    const intent = unsettled ?? { key: newId(), body, madeAt: Date.now() };
    writeAccountValue(slot, JSON.stringify(intent));
    try {
      const created = await api.send<Created>('POST', path, {
        body: intent.body,
        idempotencyKey: intent.key,
      });
      settle();
      return created;
    } catch (error) {
      // A retry that was turned away at the door says nothing about the first try.
      const unheard = unsettled !== null && error instanceof ApiError && error.code === 'rate_limited';
      if (isOutcomeUnknown(error) || unheard) setUnsettled(intent);
      else settle();
      throw error;
    }
  }
  return { unsettled: unsettled?.body ?? null, create };
}
