export { DisputeScreen } from './dispute/DisputeScreen';
export { DisputesScreen } from './dispute/DisputesScreen';
export { EscrowScreen } from './EscrowScreen';
export { PaymentCard } from './PaymentCard';
export { PaymentRequestSheet } from './PaymentRequestSheet';
export { TransactionsScreen } from './TransactionsScreen';
export { usePayments } from './usePayments';
