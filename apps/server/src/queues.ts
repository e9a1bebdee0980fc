import pLimit from 'p-limit';
import { isDatabaseOutage } from './database/outage';

type Queue = <T>(task: () => Promise<T>) => Promise<T>;

/** Runs a few tasks at a time. When one finds the database away, those waiting fail with it instead of each timing out in turn. */
function createQueue(concurrency: number): Queue {
  const limit = pLimit(concurrency);
  let lastOutage: unknown;

  return task => {
    const earlierOutage = lastOutage;

    return limit(async () => {
      if (lastOutage !== earlierOutage) {
        throw lastOutage;
      }

      try {
        return await task();
      } catch (error) {
        if (isDatabaseOutage(error)) {
          lastOutage = error;
        }

        throw error;
      }
    });
  };
}

/** Tasks with the same key run one at a time. */
export function createKeyedQueue() {
  const lines = new Map<string, { enqueue: Queue; length: number }>();

  return async <T>(key: string, task: () => Promise<T>): Promise<T> => {
    const line = lines.get(key) ?? { enqueue: createQueue(1), length: 0 };

    lines.set(key, line);
    line.length += 1;

    try {
      return await line.enqueue(task);
    } finally {
      if (--line.length === 0) {
        lines.delete(key);
      }
    }
  };
}

/** A few tasks at a time and one for each key, so that no caller can fill the queue ahead of the others. */
export function createFairQueue(concurrency: number) {
  const enqueue = createQueue(concurrency);
  const enqueueForKey = createKeyedQueue();

  return <T>(key: string, task: () => Promise<T>): Promise<T> =>
    enqueueForKey(key, () => enqueue(task));
}
