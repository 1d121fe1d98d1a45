import { expensesOf, showMoney, unpricedReceiptsOf } from '../rules/money';
import { counted } from '../rules/text';

/** Such as '12.50 EUR · 80.00 PLN · 1 receipt without an amount', or null with no receipts. */
export function showExpenses(trips) {
  const parts = expensesOf(trips).map(showMoney);
  const unpriced = unpricedReceiptsOf(trips);
  if (unpriced) parts.push(`${counted(unpriced, 'receipt')} without an amount`);
  return parts.join(' · ') || null;
}
