/** A notification refreshes every query whose key contains its topic. */
export type ChangeTopic = 'devices' | 'rides' | 'clips' | 'evidence' | 'sharing' | 'surveys';

export interface ChangeNotifier {
  /** A service calls this after it has committed a change. */
  notify(...topics: ChangeTopic[]): void;
  /** Returns the function that unsubscribes. */
  subscribe(listener: (topic: ChangeTopic) => void): () => void;
}

export function createChangeNotifier(): ChangeNotifier {
  const listeners = new Set<(topic: ChangeTopic) => void>();
  return {
    notify(...topics) {
      for (const topic of topics) {
        listeners.forEach((listener) => listener(topic));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
