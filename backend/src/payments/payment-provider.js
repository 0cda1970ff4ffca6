/**
 * What the club needs of a payment provider, and the token it is injected by:
 *
 *   isSimulated                                  true if no money moves
 *   authorise({ amountCents, idempotencyKey })   resolves to a reference
 *   capture({ reference, idempotencyKey })
 *   void({ reference, idempotencyKey })
 *   refund({ reference, idempotencyKey })        always in full
 *
 * A repeated key gives its first outcome and does nothing more. A definite no
 * is a PaymentRefused. Any other error means that the outcome is unknown.
 */
export const PAYMENT_PROVIDER = Symbol('payment provider');

export class PaymentRefused extends Error {}
