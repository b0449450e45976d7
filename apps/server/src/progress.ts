/** Told how far a long job has come. The job waits for it. */
export type Progress = (done: number, total?: number) => Promise<void>;
