import { View } from 'react-native';
import { changesSinceSigning } from '../rules/signedFacts';
import Callout from './Callout';
import FactList from './FactList';
import Words from './Words';

export default function ChangesAfterSigning({ trip, end }) {
  const changes = changesSinceSigning(trip, end);
  if (!changes.length) return null;
  return (
    <Callout title="Changed after signing">
      {changes.map(({ label, signed, now }, index) => (
        <View key={`${index} ${label}`}>
          <Words look="label" tone="warning">
            {label}
          </Words>
          <FactList
            facts={[
              { label: 'Signed', value: signed },
              { label: 'Now', value: now },
            ]}
          />
        </View>
      ))}
    </Callout>
  );
}
