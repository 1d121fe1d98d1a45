import { Children, Fragment } from 'react';
import { View } from 'react-native';
import { Divider } from 'react-native-paper';

/** Rows with a hairline between them. */
export default function RowList({ children }) {
  return (
    <View>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}
