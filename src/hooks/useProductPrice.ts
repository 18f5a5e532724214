import { useEffect, useState } from 'react';

import { SECOND_MS } from '@/helpers/duration';
import { rejectAfterTimeout } from '@/helpers/timeout';
import { useServices } from '@/services';

export const PRICE_TIMEOUT_MS = 20 * SECOND_MS;

type Price =
  { status: 'loading' | 'failed' } | { status: 'loaded'; text: string };

/** Loads the store's price on mount. */
export const useProductPrice = () => {
  const { billing } = useServices();
  const [price, setPrice] = useState<Price>({ status: 'loading' });

  useEffect(() => {
    if (price.status !== 'loading') return;
    rejectAfterTimeout(billing.getProduct(), PRICE_TIMEOUT_MS).then(
      (text) => setPrice({ status: 'loaded', text }),
      () => setPrice({ status: 'failed' }),
    );
  }, [billing, price.status]);

  return { price, reloadPrice: () => setPrice({ status: 'loading' }) };
};
