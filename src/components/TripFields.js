import { useImperativeHandle } from 'react';
import { useWatch } from 'react-hook-form';
import { CATEGORIES } from '../rules/categories';
import { tripFields } from '../rules/tripForm';
import CargoFields from './CargoFields';
import FormField, { pathOf } from './FormField';
import Panel from './Panel';
import RouteFields, { ROUTE_FIELDS } from './RouteFields';
import TruckFields from './TruckFields';
import Words from './Words';

/** The trip form's cards. The ref's `showFirstError` moves to the topmost field with an error. */
export default function TripFields({ ref, form, unit, completed, tripId, trip, offersRoutes }) {
  const category = useWatch({ control: form.control, name: 'category' });
  const { endKm, endAt, ...start } = tripFields(unit);
  const fields = completed ? { ...start, endKm, endAt } : start;
  const cargo = CATEGORIES[category].fields.map((field) => ({
    ...field,
    path: `cargo.${field.name}`,
  }));
  const order = [
    fields.plateId,
    ...ROUTE_FIELDS.flatMap((name) => fields[name] ?? []),
    ...cargo,
    fields.waybillNo,
    fields.notes,
  ];

  useImperativeHandle(ref, () => ({
    showFirstError: () =>
      form.setFocus(order.map(pathOf).find((path) => form.getFieldState(path).invalid)),
  }));

  return (
    <>
      <TruckFields form={form} fields={fields} tripId={tripId} trip={trip} />
      <RouteFields
        form={form}
        fields={fields}
        order={order}
        tripId={tripId}
        offersRoutes={offersRoutes}
      />
      <CargoFields key={category} form={form} fields={cargo} order={order} trip={trip} />
      <Panel>
        <FormField form={form} field={fields.waybillNo} order={order} />
        <FormField
          form={form}
          field={fields.notes}
          order={order}
          extras={<Words look="note">Printed on the trip PDF, so your client can read them.</Words>}
        />
      </Panel>
    </>
  );
}
