import { useDispatch, useSelector } from 'react-redux';
import { useServices } from '../hooks/useServices';
import { RECEIPT_FIELDS } from '../rules/attachments';
import { COMMON_CURRENCIES } from '../rules/money';
import { saveReceipt } from '../store/attachmentActions';
import Cluster from './Cluster';
import FormSheet from './FormSheet';
import Pill from './Pill';
import Thumbnail from './Thumbnail';

const OFFERED = 4;

/** Takes the amount of a receipt whose file is already saved. */
export default function ReceiptSheet({ file, onClose }) {
  const dispatch = useDispatch();
  const { region } = useServices();
  const recent = useSelector((state) => state.device.recentCurrencies);
  const currencies = [...new Set([...recent, region().currency, ...COMMON_CURRENCIES])].filter(
    Boolean,
  );

  const currencyPills = (form) => (
    <Cluster>
      {currencies.slice(0, OFFERED).map((code) => (
        <Pill
          key={code}
          look="offer"
          title={code}
          onPress={() =>
            form.setValue('currency', code, { shouldDirty: true, shouldValidate: true })
          }
        />
      ))}
    </Cluster>
  );

  return (
    <FormSheet
      title="Receipt"
      intro={<Thumbnail file={file} side={96} />}
      fields={RECEIPT_FIELDS}
      record={{ amount: file.amount, currency: file.currency ?? currencies[0] }}
      action="Save receipt"
      extras={(form) => ({ currency: currencyPills(form) })}
      onSave={(values) => dispatch(saveReceipt(file.tripId, file.id, values))}
      onClose={onClose}
    />
  );
}
