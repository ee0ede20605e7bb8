import type { DomainContract } from './types.ts';

export const cardContract = {
  errorStatuses: {
    CARD_NOT_FOUND: 404,
    CARD_FROZEN: 409,
    CARD_NUMBER_IN_USE: 409,
    CARD_NUMBER_RETIRED: 409,
    INSUFFICIENT_BALANCE: 409,
    PAY_CODE_INVALID: 409,
    REFUND_EXCEEDS_SPEND: 409,
    TOP_UP_ALREADY_REVERSED: 409,
  },
  notificationKinds: {
    cardLowBalance: { category: 'card', requiredParams: ['balance'] },
    cardToppedUp: { category: 'card', requiredParams: ['amount'] },
    cardTopUpReversed: { category: 'card', requiredParams: ['amount'] },
    cardRefunded: { category: 'card', requiredParams: ['amount'] },
    cardReplaced: { category: 'card', requiredParams: ['cardNoSuffix'] },
    cardUseBlocked: { category: 'card' },
  },
  auditActions: [
    'cardToppedUp',
    'cardTopUpReversed',
    'cardSpendRefunded',
    'cardNumberReplaced',
    'cardTransactionsViewed',
    'cardTotalsExported',
  ],
} as const satisfies DomainContract;
