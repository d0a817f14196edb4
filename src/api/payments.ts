import { useMutation, type UseQueryResult } from '@tanstack/react-query';

import { useApiClient } from './ApiClient';
import { type Mutation, useUserQuery } from './queries';
import type { Schemas } from './types';

const PENDING_POLL_INTERVAL_MS = 3000;

export type Payment = Schemas['PaymentResponse'];

export function useCheckoutMutation(): Mutation<Schemas['CheckoutResponse'], string> {
  const api = useApiClient();
  return useMutation({
    mutationFn: applicationId =>
      api.request('post', '/applications/{application_id}/payments', {
        path: { application_id: applicationId },
      }),
  });
}

/** Has the server query the gateway, and repeats that while the payment is pending. */
export function usePaymentStatusQuery(paymentId: string): UseQueryResult<Payment> {
  const api = useApiClient();
  return useUserQuery(
    ['payment', paymentId],
    () => api.request('post', '/payments/{payment_id}/refresh', { path: { payment_id: paymentId } }),
    {
      gcTime: 0,
      meta: { isPersisted: false },
      refetchInterval: query => (query.state.data?.status === 'pending' ? PENDING_POLL_INTERVAL_MS : false),
    },
  );
}
