import type { ReactElement } from 'react';
import type { Billing } from '../../device/billing';
import { useHasPendingPayment, useProduct, usePurchase } from '../../hooks/purchases';
import { failureMessage, useText } from '../../i18n';
import { Button, Notice, Text } from '../ui';

/** The price, the Buy button, and how the last try ended. */
export function ProOffer({ store }: { store: Billing }): ReactElement {
  const text = useText();
  const product = useProduct(store);
  const purchase = usePurchase(store);
  const isPaymentPending = useHasPendingPayment() || purchase.data === 'pending';
  const retry = { label: text.common.retry, onPress: product.refetch, busy: product.isFetching };
  return (
    <>
      {isPaymentPending && <Notice icon="time-outline" message={text.pro.pending} />}
      {purchase.data === 'cancelled' && <Notice message={text.pro.cancelled} />}
      {purchase.error && <Notice tone="error" message={failureMessage(purchase.error, text)} />}
      {product.isLoadingError && (
        <Notice tone="error" message={failureMessage(product.error, text)} action={retry} />
      )}
      {product.data && (
        <Text bold centred>
          {text.pro.price(product.data.price)}
        </Text>
      )}
      <Button
        variant="pro"
        label={text.pro.buy}
        onPress={purchase.mutate}
        busy={product.isPending || purchase.isPending}
        disabled={!product.data}
      />
    </>
  );
}
