export type Unsubscribe = () => void;

/** A value that changes over time. A zustand store satisfies it. */
export interface Observable<State> {
  getState(): State;
  subscribe(listener: (state: State, previousState: State) => void): Unsubscribe;
}
