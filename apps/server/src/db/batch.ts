// pg has each statement described and answered by itself, which costs more than running a short one.
// This leans on how pg drives a Query, so its version is pinned.
import pg, {
  type BindConfig,
  type Connection,
  type PoolClient,
  type QueryArrayConfig,
  type QueryArrayResult,
} from 'pg';

export type Answer = Pick<QueryArrayResult, 'command' | 'rowCount' | 'rows'>;

export interface Call {
  readonly query: QueryArrayConfig;
  resolve(answer: Answer): void;
  reject(error: unknown): void;
}

type Parser = (cell: string) => unknown;

/** By a statement's name, from its first answer. */
const parsersOf = new Map<string | undefined, Parser[]>();

/** Prepared statements with one answer for them all. If one fails, PostgreSQL skips the rest, and all fail. */
export class Batch extends pg.Query {
  private readonly answers: Answer[] = [];
  /** pg sets it under a `query_timeout`, to stop its timer. */
  declare callback?: () => void;
  private found: unknown[][] = [];

  constructor(readonly calls: readonly Call[]) {
    super('');
  }

  override submit = (connection: Connection): void => {
    for (const { query } of this.calls) {
      connection.bind({ statement: query.name, values: query.values as BindConfig['values'] }, true);
      connection.execute({}, true);
    }
    connection.sync();
  };

  handleDataRow({ fields }: { fields: (string | null)[] }): void {
    const parsers = parsersOf.get(this.calls[this.answers.length]!.query.name)!;
    this.found.push(fields.map((cell, index) => (cell === null ? null : parsers[index]!(cell))));
  }

  /** The text is such as "COMMIT" or "INSERT 0 2". */
  handleCommandComplete({ text }: { text: string }): void {
    const [command = '', ...counts] = text.split(' ');
    this.answers.push({ command, rowCount: Number(counts.at(-1) ?? 0), rows: this.found });
    this.found = [];
  }

  handleReadyForQuery(): void {
    this.callback?.();
    this.calls.forEach(({ resolve }, index) => resolve(this.answers[index]!));
  }

  handleError(error: Error): void {
    this.callback?.();
    for (const { reject } of this.calls) reject(error);
  }
}

async function prepareAndRun(client: PoolClient, query: QueryArrayConfig): Promise<Answer> {
  const result = await client.query(query);
  const { name, types = pg.types } = query;
  parsersOf.set(
    name,
    result.fields.map(({ dataTypeID }) => types.getTypeParser(dataTypeID) as Parser),
  );
  return result;
}

/**
 * The values must already be as PostgreSQL reads them, so that sending cannot fail halfway.
 * Outside BEGIN and COMMIT, the calls may or may not share one transaction.
 */
export function sendTogether(client: PoolClient, calls: readonly Call[]): void {
  const { parsedStatements } = client.connection as Connection & { parsedStatements: Record<string, string> };
  const isPrepared = ({ query: { name = '' } }: Call): boolean =>
    name in parsedStatements && parsersOf.has(name);
  if (calls.every(isPrepared)) client.query(new Batch(calls));
  else for (const { query, resolve, reject } of calls) prepareAndRun(client, query).then(resolve, reject);
}
