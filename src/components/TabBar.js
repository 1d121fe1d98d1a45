import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useNewTrip } from '../hooks/useOpenScreen';
import { columnStyle, palette, size, space } from '../theme';
import TabButton from './TabButton';

/** The tabs, with "New trip" as a green tile in their middle. */
export default function TabBar({ state, descriptors, navigation }) {
  const insets = useSafeAreaInsets();
  const newTrip = useNewTrip();

  const tabs = state.routes.map(({ key, name }, index) => {
    const { icon, count } = descriptors[key].options;
    const current = index === state.index;
    return (
      <TabButton
        key={key}
        role="tab"
        aria-selected={current}
        title={name}
        icon={current ? icon : `${icon}-outline`}
        color={current ? palette.green : palette.muted}
        count={count}
        onPress={() => navigation.navigate(name)}
      />
    );
  });
  const middle = tabs.length / 2;

  return (
    <View style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <View role="tablist" style={styles.tabs}>
        {tabs.slice(0, middle)}
        <TabButton
          role="tab"
          aria-selected={false}
          title="New trip"
          icon="add"
          color={palette.onFill}
          fill={palette.green}
          onPress={newTrip}
        />
        {tabs.slice(middle)}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: palette.line, backgroundColor: palette.card },
  tabs: {
    ...columnStyle,
    height: size.tabBar,
    flexDirection: 'row',
    paddingHorizontal: space.xs,
    paddingVertical: 6,
  },
});
