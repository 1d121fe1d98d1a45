import { useWatch } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { usePrompts } from '../hooks/usePrompts';
import { CATEGORIES } from '../rules/categories';
import { hasCondition } from '../rules/handover';
import { emptyCargo, hasCargoInput } from '../rules/tripForm';
import { lastEndKm } from '../store/queries/plateHistory';
import { selectPages } from '../store/selectors';
import FormField from './FormField';
import Panel from './Panel';
import PlateControl from './PlateControl';

export default function TruckFields({ form, fields, tripId, trip }) {
  const { confirm } = usePrompts();
  const pages = useSelector(selectPages);
  const category = useWatch({ control: form.control, name: 'category' });

  function setCategory(next) {
    form.clearErrors('cargo');
    form.setValue(
      'cargo',
      { ...form.getValues('cargo'), ...emptyCargo(next) },
      { shouldDirty: true },
    );
    form.setValue('category', next, { shouldDirty: true });
  }

  async function askToSetCategory(next) {
    if (next === category) return;
    const inspected = trip?.category === category && hasCondition(trip);
    const sure =
      (!hasCargoInput(form.getValues()) && !inspected) ||
      (await confirm({
        title: `Change to ${CATEGORIES[next].label}?`,
        message: `The ${CATEGORIES[category].label} details are cleared${inspected ? ', with the parts of the condition record that belong to them' : ''}.`,
        action: 'Change category',
      }));
    if (sure) setCategory(next);
  }

  /** A start km that equals the last end km of `plateId` was read from that truck's odometer. */
  function clearStartKmOfPlate(plateId) {
    const { startAt, startKm } = form.getValues();
    const lastKm = lastEndKm(pages, { id: tripId, plateId, startAt });
    if (startKm === fields.startKm.toInput(lastKm)) form.setValue('startKm', '');
  }

  function followPlate(plate, previousPlateId) {
    if (trip) return;
    clearStartKmOfPlate(previousPlateId);
    if (!hasCargoInput(form.getValues())) setCategory(plate.category);
  }

  return (
    <Panel title="Truck">
      <FormField
        form={form}
        field={fields.plateId}
        Control={PlateControl}
        tripId={tripId}
        trip={trip}
        category={category}
        onPlate={followPlate}
      />
      <FormField form={form} field={fields.category} onChange={askToSetCategory} />
    </Panel>
  );
}
