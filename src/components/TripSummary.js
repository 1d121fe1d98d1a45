import { useSelector } from 'react-redux';
import { deviationOf, isOverPlan, NOTHING } from '../rules/distances';
import { showDuration, showMoment, timeOf } from '../rules/moments';
import { distanceFacts, referenceOf } from '../rules/trips';
import { selectUnit } from '../store/selectors';
import { Divider } from 'react-native-paper';
import Cluster from './Cluster';
import FactList from './FactList';
import Panel from './Panel';
import PlateTag from './PlateTag';
import RouteMarks from './RouteMarks';
import StatusTag from './StatusTag';

/** The head of a trip's screen: status, plate, route, times and distances. */
export default function TripSummary({ trip }) {
  const unit = useSelector(selectUnit);
  const { startAt, endAt } = trip;
  const arrival =
    endAt && `${showMoment(endAt)} · ${showDuration(timeOf(endAt) - timeOf(startAt))}`;
  const tone = isOverPlan(deviationOf(trip)) ? 'warning' : undefined;
  const distances = distanceFacts(trip, unit)
    .filter((fact) => endAt || fact.value !== NOTHING)
    .map((fact) => (fact.label === 'Deviation' ? { ...fact, tone } : fact));
  return (
    <Panel>
      <Cluster apart>
        <PlateTag>{trip.plateText}</PlateTag>
        <StatusTag trip={trip} />
      </Cluster>
      <RouteMarks trip={trip} notes={[showMoment(startAt), arrival]} />
      <Divider />
      <FactList facts={[{ label: 'Reference', value: referenceOf(trip) }, ...distances]} />
    </Panel>
  );
}
