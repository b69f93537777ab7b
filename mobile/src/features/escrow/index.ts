export { DisputesScreen } from './DisputesScreen';
export { EscrowScreen } from './EscrowScreen';
export { EscrowUpdates } from './EscrowUpdates';
export { PaymentCard } from './PaymentCard';
export { PaymentRequestSheet } from './PaymentRequestSheet';
export { TransactionsScreen } from './TransactionsScreen';
export { usePayments } from './usePayments';
