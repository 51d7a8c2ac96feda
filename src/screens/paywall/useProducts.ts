import { useEffect, useState } from 'react';

import { useServices } from '../../hooks/useServices';
import type { Product } from '../../services/billing/types';

/** Loads the store's products. `products` is null while loading, and empty when the store is unavailable. */
export function useProducts() {
  const { billing } = useServices();
  const [products, setProducts] = useState<Product[] | null>(null);

  useEffect(() => {
    if (products === null) billing.getProducts().then(setProducts, () => setProducts([]));
  }, [billing, products]);

  return { products, reloadProducts: () => setProducts(null) };
}
