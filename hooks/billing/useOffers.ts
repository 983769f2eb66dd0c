import { useQuery } from '@tanstack/react-query';
import { PLANS, type Plan } from '@/domain/billing/plans';
import { refuse } from '@/domain/errors';
import { askStore, type Product } from '@/services/providers/billing';

export type Offer = Plan & Product;

async function loadOffers(): Promise<Offer[]> {
  const products = await askStore((store) => store.getProducts());
  const offers = PLANS.flatMap((plan) => {
    const product = products.find(({ id }) => id === plan.id);
    return product ? [{ ...product, ...plan }] : [];
  });
  return offers.length > 0 ? offers : refuse('nothingOnSale');
}

/** The plans that the store sells, at its prices. */
export const useOffers = () => useQuery({ queryKey: ['offers'], queryFn: loadOffers });
