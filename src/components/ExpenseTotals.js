import { expensesOf, showMoney, unpricedReceiptsOf } from '../rules/money';
import { counted } from '../rules/text';
import FactList from './FactList';
import FieldNote from './FieldNote';

/** The receipts of these trips, summed for each currency. */
export default function ExpenseTotals({ trips }) {
  const sums = expensesOf(trips).map(showMoney);
  const unpriced = unpricedReceiptsOf(trips);
  return (
    <>
      {sums.length > 0 && (
        <FactList facts={[{ label: 'Expenses', value: sums.join('\n'), figures: true }]} />
      )}
      {unpriced > 0 && (
        <FieldNote warning={`Not counted: ${counted(unpriced, 'receipt')} with no amount.`} />
      )}
    </>
  );
}
