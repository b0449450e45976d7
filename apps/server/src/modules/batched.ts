/**
 * Lets many callers share one run. Items gather during `pause` and while an earlier run is under way.
 * A run never takes an item that came after it began, so no caller gets an answer older than its question.
 */
export function batched<Item, Result>(
  pause: () => Promise<unknown>,
  run: (items: Item[]) => Promise<Result>,
): (item: Item) => Promise<Result> {
  let gathering: { items: Item[]; result: Promise<Result> } | undefined;
  let latest: Promise<unknown> = Promise.resolve();
  return (item) => {
    if (!gathering) {
      const items: Item[] = [];
      const result = latest.then(pause).then(() => {
        gathering = undefined;
        return run(items);
      });
      gathering = { items, result };
      // A failure reaches the callers through `result`, and must not hold up the next run.
      latest = result.then(
        () => undefined,
        () => undefined,
      );
    }
    gathering.items.push(item);
    return gathering.result;
  };
}
