// A backup is gzipped JSON lines: a header, batches of rows with each value in PostgreSQL's text form,
// and the number of rows. It holds no SQL: the migrations that its header counts make the tables.
import { randomUUID } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import { open } from 'node:fs/promises';
import type { Writable } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';

import { z } from 'zod';

import { OperatorError } from '../operator-error';
import type { Progress } from '../progress';
import { removingAfter } from '../scratch';
import { publish } from '../sync-to-disk';

export const BACKUP_EXTENSION = '.jsonl.gz';
export const FORMAT = 'poultry-market backup 1';

const header = z.object({
  format: z.literal(FORMAT),
  release: z.string(),
  migrations: z.int().positive(),
  createdAt: z.string(),
});
const batch = z.object({
  table: z.string(),
  columns: z.array(z.string()),
  rows: z.array(z.array(z.string().nullable())),
});
const batchOrEnd = z.union([batch, z.object({ totalRows: z.int() })]);

export type Header = z.infer<typeof header>;
export type Batch = z.infer<typeof batch>;

/** The file appears whole or not at all. */
function writeWhole(file: string, fill: (draft: Writable) => Promise<void>): Promise<void> {
  const draft = `${file}.${randomUUID()}.partial`;
  return removingAfter(draft, async () => {
    await fill(createWriteStream(draft, { mode: 0o600 }));
    await publish(draft, file);
  });
}

/** The copy is made before `work`, which a full disk so prevents, and appears only if `work` succeeds. */
export function copyBackupFor(work: () => Promise<void>, from: string, to: string): Promise<void> {
  return writeWhole(to, async (draft) => {
    await pipeline(createReadStream(from), draft);
    await work();
  });
}

/** Returns the number of rows. */
export async function writeBackupFile(
  file: string,
  head: Header,
  batches: AsyncIterable<Batch>,
  progress?: Progress,
): Promise<number> {
  let totalRows = 0;
  async function* lines(): AsyncGenerator<string> {
    yield `${JSON.stringify(head)}\n`;
    for await (const next of batches) {
      totalRows += next.rows.length;
      yield `${JSON.stringify(next)}\n`;
      await progress?.(totalRows);
    }
    yield `${JSON.stringify({ totalRows })}\n`;
  }

  await writeWhole(file, (draft) => pipeline(lines, createGzip({ level: 3 }), draft));
  return totalRows;
}

/** Far above any batch. It keeps a large foreign file from filling the memory. */
const MAX_LINE_LENGTH = 16_000_000;

// Not readline, which from Node 23 also splits at U+2028, a character that a note may hold.
async function* jsonLines(file: string): AsyncGenerator<unknown> {
  const compressed = (await open(file)).createReadStream();
  const text = createGunzip().setEncoding('utf8');
  compressed.on('error', (error) => text.destroy(error)).pipe(text);
  let rest = '';
  try {
    for await (const chunk of text as AsyncIterable<string>) {
      const [first, ...others] = chunk.split('\n');
      const lines = [rest + first, ...others];
      rest = lines.pop() ?? '';
      if (rest.length > MAX_LINE_LENGTH) throw new RangeError('A line is too long');
      for (const line of lines) yield JSON.parse(line);
    }
  } finally {
    compressed.destroy();
  }
}

/** Nothing, if the file cannot be read as a backup. */
export async function readHeader(file: string): Promise<Header | undefined> {
  const lines = jsonLines(file);
  const first = await lines.next().catch(() => undefined);
  await lines.return(undefined);
  return header.safeParse(first?.value).data;
}

export async function* readBatches(file: string): AsyncGenerator<Batch> {
  for await (const line of jsonLines(file)) {
    const { data } = batch.safeParse(line);
    if (data) yield data;
  }
}

export interface Backup extends Header {
  readonly file: string;
  readonly totalRows: number;
}

/** Reads the whole file, so that gzip's checksum is tested, and throws unless it is a complete backup. */
export async function verifyBackup(file: string, progress?: Progress): Promise<Backup> {
  let head: Header | undefined;
  let counted = 0;
  let totalRows: number | undefined;
  try {
    for await (const line of jsonLines(file)) {
      if (!head) {
        head = header.parse(line);
        continue;
      }
      const next = batchOrEnd.parse(line);
      if ('rows' in next) counted += next.rows.length;
      else totalRows = next.totalRows;
      await progress?.(counted);
    }
  } catch (error) {
    // Anything but a failure to read the disk means that the content is wrong, which is said below.
    if (error instanceof Error && 'syscall' in error) throw error;
    totalRows = undefined;
  }
  if (!head)
    throw new OperatorError(`${file} is not a Poultry Market backup, or is damaged. Nothing was changed.`);
  if (totalRows !== counted) throw new OperatorError(`${file} is cut short or damaged. Nothing was changed.`);
  return { ...head, file, totalRows };
}
