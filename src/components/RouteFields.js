import FormField from './FormField';
import LastEndKm from './LastEndKm';
import Panel from './Panel';
import RecentRoutes from './RecentRoutes';

export const ROUTE_FIELDS = [
  'loadingPoint',
  'deliveryPoint',
  'startAt',
  'startKm',
  'endAt',
  'endKm',
  'plannedKm',
  'client',
];

export default function RouteFields({ form, fields, order, tripId, offersRoutes }) {
  const extras = { startKm: <LastEndKm form={form} field={fields.startKm} tripId={tripId} /> };
  return (
    <Panel title="Route">
      {offersRoutes && <RecentRoutes form={form} fields={fields} />}
      {ROUTE_FIELDS.filter((name) => fields[name]).map((name) => (
        <FormField
          key={name}
          form={form}
          field={fields[name]}
          order={order}
          extras={extras[name]}
        />
      ))}
    </Panel>
  );
}
