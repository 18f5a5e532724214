/** A device value that changes, in the form that `useSyncExternalStore` takes. */
export interface Observable<Value> {
  getValue: () => Value;
  /** Returns the function that unsubscribes. */
  subscribe: (onChange: () => void) => () => void;
}
