import { useCallback, useDeferredValue, useEffect, useMemo, useRef, useState } from 'react';
import { useSelector } from 'react-redux';
import ActionButton from '../components/ActionButton';
import EmptyNote from '../components/EmptyNote';
import HistoryFilters, { NO_FILTERS } from '../components/HistoryFilters';
import HistoryRow from '../components/HistoryRow';
import LongList from '../components/LongList';
import Page from '../components/Page';
import SearchBox from '../components/SearchBox';
import { useDeleteTrip } from '../hooks/useDeleteTrip';
import { useNewTrip } from '../hooks/useOpenScreen';
import { filedAt } from '../rules/trips';
import { searchTrips } from '../store/queries/history';
import { selectPages, selectTripCount } from '../store/selectors';

const BATCH = 40;
// A keystroke can replace every mounted row, so only one screen of rows is listed during typing.
const TYPING_ROW_LIMIT = 4;
const TYPING_DEBOUNCE_MS = 600;

// The first rows are keyed by index, so a keystroke updates their views instead of remounting them.
const getRowKey = (trip, index) => (index < TYPING_ROW_LIMIT ? String(index) : trip.id);

const monthOf = (trip) => trip && filedAt(trip).slice(0, 7);

export default function HistoryScreen({ navigation }) {
  const pages = useSelector(selectPages);
  const isEmpty = useSelector(selectTripCount) === 0;
  const [query, setQuery] = useState({ ...NO_FILTERS, limit: BATCH });
  // The list follows the search box, so that a keystroke never waits for it.
  const listed = useDeferredValue(query);
  const trips = useMemo(() => searchTrips(pages, listed, listed.limit), [pages, listed]);
  const newTrip = useNewTrip();
  const remove = useDeleteTrip();
  const open = useCallback(
    (trip) => navigation.navigate('TripDetail', { tripId: trip.id }),
    [navigation],
  );
  const filter = (changes) => setQuery((now) => ({ ...now, ...changes, limit: BATCH }));
  const listRef = useRef(null);
  const isTyping = query.limit === TYPING_ROW_LIMIT;
  const isListCurrent = listed === query;

  useEffect(() => {
    if (!isTyping || !isListCurrent) return undefined;
    const timer = setTimeout(
      () => setQuery((current) => ({ ...current, limit: BATCH })),
      TYPING_DEBOUNCE_MS,
    );
    return () => clearTimeout(timer);
  }, [isTyping, isListCurrent, query.search]);

  function changeSearch(search) {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
    setQuery((current) => ({ ...current, search, limit: TYPING_ROW_LIMIT }));
  }

  function loadMoreTrips() {
    if (isTyping) return;
    setQuery((current) =>
      trips.length === current.limit ? { ...current, limit: 2 * current.limit } : current,
    );
  }

  const empty = isEmpty ? (
    <EmptyNote
      icon="albums-outline"
      title="No trips yet"
      message="Every trip that you log is kept here."
    >
      <ActionButton title="New trip" icon="add" onPress={newTrip} />
    </EmptyNote>
  ) : (
    <EmptyNote
      icon="search"
      tone="plain"
      title="No trips match"
      message="Search finds plates, places, clients, references, and waybill, chassis and container numbers."
    >
      <ActionButton title="Show all trips" look="outlined" onPress={() => filter(NO_FILTERS)} />
    </EmptyNote>
  );

  return (
    <Page title="History" scrollsItself>
      <SearchBox value={query.search} onChange={changeSearch} />
      <LongList
        ref={listRef}
        data={trips}
        keyExtractor={getRowKey}
        renderItem={({ item, index }) => (
          <HistoryRow
            trip={item}
            month={monthOf(item) === monthOf(trips[index - 1]) ? null : monthOf(item)}
            onOpen={open}
            onDelete={remove}
          />
        )}
        onEndReached={loadMoreTrips}
        ListHeaderComponent={<HistoryFilters filters={listed} onChange={filter} />}
        ListEmptyComponent={empty}
      />
    </Page>
  );
}
