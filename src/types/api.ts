import type { components, operations } from './api.generated';

/** A named OpenAPI component: `Schema<'Booking'>`. */
export type Schema<Name extends keyof components['schemas']> = components['schemas'][Name];

/** The JSON body of an operation, without the idempotency key that `useApiMutation` supplies. */
export type RequestBody<Id extends keyof operations> = operations[Id] extends {
  requestBody: { content: { 'application/json': infer Body } };
}
  ? Body extends unknown
    ? Omit<Body, 'idempotencyKey'>
    : never
  : never;
