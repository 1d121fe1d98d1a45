import { useState } from 'react';
import { useDispatch } from 'react-redux';
import AddFileButtons from '../components/AddFileButtons';
import EmptyNote from '../components/EmptyNote';
import FileTile, { TILES_ACROSS } from '../components/FileTile';
import FileViewer from '../components/FileViewer';
import GroupTabs from '../components/GroupTabs';
import LongList from '../components/LongList';
import Page from '../components/Page';
import ReceiptSheet from '../components/ReceiptSheet';
import { useAttach } from '../hooks/useAttach';
import { useScrollToEnd } from '../hooks/useScrollToEnd';
import { useTask } from '../hooks/useTask';
import { useTrip } from '../hooks/useTrip';
import { filesIn, GROUPS } from '../rules/attachments';
import { deleteAttachment } from '../store/attachmentActions';

const ADVICE = {
  departure: 'Photograph the load from every side before you leave.',
  arrival: 'Photograph the load as you hand it over.',
  waybill: 'Photograph the waybill, or add it as a PDF.',
  receipt: 'Fuel, tolls and parking. They stay out of PDFs unless you include them.',
};

export default function AttachmentsScreen({ navigation, route }) {
  const { tripId, kind } = route.params;
  const dispatch = useDispatch();
  const trip = useTrip(tripId);
  const { attach, progress } = useAttach();
  const { run } = useTask();
  const { listProps, scrollToEnd, stopFollowing } = useScrollToEnd();
  const [shownId, setShownId] = useState(null);
  const [toPrice, setToPrice] = useState([]);

  const files = filesIn(trip, kind);
  const shown = files.find((file) => file.id === shownId);
  const pricing = trip.attachments.find((file) => file.id === toPrice[0]);
  const askAmount = (id) => setToPrice((ids) => [...ids, id]);
  const addFiles = (via) =>
    attach({ tripId, kind }, via, (id) => {
      scrollToEnd();
      if (kind === 'receipt') askAmount(id);
    });

  function selectGroup(nextKind) {
    stopFollowing();
    navigation.setParams({ kind: nextKind });
  }

  function openFile({ id }) {
    stopFollowing();
    setShownId(id);
  }

  return (
    <Page
      title="Attachments"
      scrollsItself
      footer={<AddFileButtons progress={progress} onAdd={addFiles} />}
    >
      <GroupTabs trip={trip} value={kind} onChange={selectGroup} />
      <LongList
        key={kind}
        {...listProps}
        data={files}
        numColumns={TILES_ACROSS}
        renderItem={({ item, index }) => (
          <FileTile file={item} number={index + 1} onPress={() => openFile(item)} />
        )}
        ListEmptyComponent={
          <EmptyNote
            icon={GROUPS[kind].icon}
            title={`No ${GROUPS[kind].title.toLowerCase()} yet`}
            message={ADVICE[kind]}
          />
        }
      />
      {shown && (
        <FileViewer
          trip={trip}
          files={files}
          file={shown}
          onShow={setShownId}
          onEditAmount={() => askAmount(shownId)}
          onDelete={() => run(() => dispatch(deleteAttachment(tripId, shownId)))}
        />
      )}
      {pricing && (
        <ReceiptSheet
          key={pricing.id}
          file={pricing}
          onClose={() => setToPrice((ids) => ids.filter((id) => id !== pricing.id))}
        />
      )}
    </Page>
  );
}
