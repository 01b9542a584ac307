/** A computation that yields between units of work, so that a scheduler can interrupt it. */
export type Task<Result> = Generator<void, Result, void>;
