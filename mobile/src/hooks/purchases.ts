import type { PurchaseStatus } from '@running-routes/core/contract';
import {
  queryOptions,
  useMutation,
  useQuery,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import { api, failedWith, RequestError } from '../api';
import { billing, BillingError, type Billing, type Purchase } from '../device/billing';
import { rememberUser } from '../stores/session';
import { refreshAccount, useAccount } from './account';
import { queryClient } from './queryClient';

const purchaseKeys = {
  product: ['purchases', 'product'] as const,
  unfinished: ['purchases', 'unfinished'] as const,
};

/** A purchase stays unfinished until the server has had the last word on it. */
async function verify({ receipt, finish }: Purchase): Promise<PurchaseStatus> {
  try {
    const { status, user } = await api.purchases.verify(receipt);
    await rememberUser(user);
    // Pro is already granted, and a purchase that stays unfinished is only sent once more.
    if (status !== 'pending') await Promise.allSettled([finish()]);
    return status;
  } catch (error) {
    if (failedWith(error, 'receipt_refunded')) await finish();
    throw error;
  }
}

/** The best outcome. An old, refused purchase does not spoil a good one beside it. */
async function verifyAll(purchases: Purchase[]): Promise<'paid' | 'pending' | 'none'> {
  const results = await Promise.allSettled(purchases.map(verify));
  for (const status of ['paid', 'pending'] as const) {
    if (results.some((result) => result.status === 'fulfilled' && result.value === status)) {
      return status;
    }
  }
  const refused = results.find((result) => result.status === 'rejected');
  if (refused) throw refused.reason;
  return 'none';
}

const unfinishedQuery = queryOptions({
  queryKey: purchaseKeys.unfinished,
  queryFn: async () => verifyAll((await billing?.unfinished()) ?? []),
  staleTime: 0,
});

/** Completes a purchase that was cut off: at launch, on return, on reconnect and on store news. */
export function usePurchaseCompletion(): void {
  const { refetch } = useQuery(unfinishedQuery);
  useEffect(() => billing?.subscribe(() => void refetch()), [refetch]);
}

export function useHasPendingPayment(): boolean {
  return useQuery(unfinishedQuery).data === 'pending';
}

export function useProduct(store: Billing): UseQueryResult<{ price: string }> {
  return useQuery({ queryKey: purchaseKeys.product, queryFn: () => store.getProduct() });
}

async function buy(store: Billing, buyerId: string): Promise<'paid' | 'pending' | 'cancelled'> {
  const bought = await store.buy(buyerId);
  if (typeof bought === 'string') return bought;
  const outcome = await verifyAll(bought).catch((error: unknown) => {
    // "Try again" would sound like paying again.
    const isCutOff = error instanceof RequestError && error.isTemporary;
    throw isCutOff ? new BillingError('purchase_unconfirmed', { cause: error }) : error;
  });
  queryClient.setQueryData(unfinishedQuery.queryKey, outcome);
  if (outcome === 'none') throw new BillingError('purchase_failed');
  return outcome;
}

export function usePurchase(
  store: Billing,
): UseMutationResult<'paid' | 'pending' | 'cancelled', Error, void> {
  const { id } = useAccount();
  return useMutation({ mutationFn: () => buy(store, id), meta: { showsOwnError: true } });
}

/** Whether the account has Pro. The server's flag counts even when the store can't be asked. */
async function restore(): Promise<boolean> {
  const [sent] = await Promise.allSettled([billing?.restore().then(verifyAll)]);
  const { isPro } = await refreshAccount();
  if (!isPro && sent.status === 'rejected') throw sent.reason;
  return isPro;
}

export function useRestore(): UseMutationResult<boolean, Error, void> {
  return useMutation({ mutationFn: restore });
}
