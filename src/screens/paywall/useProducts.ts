import { useEffect, useState } from 'react';

import type { Product } from '../../domain/products';
import { useServices } from '../../hooks/useServices';
import { useSync } from '../../hooks/useSync';

const STORE_TIMEOUT_MS = 20_000;

export interface ProductListing {
  status: 'loading' | 'offline' | 'unavailable' | 'loaded';
  /** Empty unless `status` is `loaded`. */
  products: readonly Product[];
  reload(): void;
}

/** Loads the store's products, and loads them again when the device reconnects. */
export function useProducts(): ProductListing {
  const { billing } = useServices();
  const isOffline = useSync((state) => state.isOffline);
  const [products, setProducts] = useState<readonly Product[]>();
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    if (isOffline) return;
    let isCurrent = true;
    const timeoutTimer = setTimeout(() => setProducts([]), STORE_TIMEOUT_MS);
    void billing
      .getProducts()
      .catch(() => [])
      .then((loadedProducts) => {
        clearTimeout(timeoutTimer);
        if (isCurrent) setProducts(loadedProducts);
      });
    return () => {
      isCurrent = false;
      clearTimeout(timeoutTimer);
    };
  }, [billing, isOffline, attemptCount]);

  function reload() {
    setProducts(undefined);
    setAttemptCount((count) => count + 1);
  }

  if (isOffline) return { status: 'offline', products: [], reload };
  if (!products) return { status: 'loading', products: [], reload };
  return { status: products.length > 0 ? 'loaded' : 'unavailable', products, reload };
}
