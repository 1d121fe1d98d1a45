import { useMemo } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { showDistance } from '../rules/distances';
import { showRoute } from '../rules/trips';
import { recentRoutes } from '../store/queries/plateHistory';
import { selectPages, selectUnit } from '../store/selectors';
import { palette, radius, space } from '../theme';
import Glyph from './Glyph';
import Tappable from './Tappable';
import Words from './Words';

/** One tap fills in the points, the plan and the client. */
export default function RecentRoutes({ form, fields }) {
  const plateId = useWatch({ control: form.control, name: 'plateId' });
  const pages = useSelector(selectPages);
  const unit = useSelector(selectUnit);
  const routes = useMemo(() => recentRoutes(pages, plateId), [pages, plateId]);
  if (!routes.length) return null;

  const isFilledByRoute = (name) =>
    form.getValues(name) === fields[name].toInput(form.getValues(`appliedRoute.${name}`));

  function applyRoute(route) {
    for (const [name, value] of Object.entries(route)) {
      // An empty value clears what another route filled in, but not what the user typed.
      if (value === null && !isFilledByRoute(name)) continue;
      form.setValue(name, fields[name].toInput(value), { shouldDirty: true });
      form.clearErrors(name);
    }
    // A form value is stored with the draft, so it outlives this component.
    form.setValue('appliedRoute', route);
  }

  return (
    <View role="group" aria-label="Recent routes" style={styles.routes}>
      <Words look="label">Recent routes</Words>
      {routes.map((route) => {
        const plan = route.plannedKm && showDistance(route.plannedKm, unit);
        const detail = [plan, route.client].filter(Boolean).join(' · ');
        const label = [showRoute(route), detail].filter(Boolean).join(', ');
        return (
          <Tappable
            key={label}
            label={label}
            style={styles.route}
            onPress={() => applyRoute(route)}
          >
            <Glyph name="time-outline" color={palette.green} size={18} />
            <View style={styles.text}>
              <Words look="label" tone="good" numberOfLines={2}>
                {showRoute(route)}
              </Words>
              {detail !== '' && (
                <Words look="note" numberOfLines={1}>
                  {detail}
                </Words>
              )}
            </View>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  routes: { gap: space.sm },
  route: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 6,
    borderRadius: radius.control,
    backgroundColor: palette.greenTint,
  },
  text: { flex: 1 },
});
