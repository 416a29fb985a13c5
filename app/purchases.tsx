export { PurchasesScreen as default } from '@features/plans/PurchasesScreen';
