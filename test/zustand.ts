const zustand = jest.requireActual('zustand');

const stores = [];

/** zustand's `create`, in both its direct and its curried form. */
export const createResettableStore = (createState) => {
  if (!createState) return createResettableStore;
  const store = zustand.create(createState);
  stores.push(store);
  return store;
};

/** Returns every store to its state at launch. Storage is left as it is. */
export const resetStores = () =>
  stores.forEach((store) => store.setState(store.getInitialState(), true));
