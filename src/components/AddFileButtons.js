import ActionButton from './ActionButton';
import ProgressNote from './ProgressNote';
import SideBySide from './SideBySide';

/** The three ways to add a file. `onAdd` gets 'camera', 'library' or 'files'. */
export default function AddFileButtons({ progress, look, onAdd }) {
  const isAdding = progress !== null;
  return (
    <>
      {isAdding && <ProgressNote label="Adding" percent={progress} />}
      <SideBySide>
        <ActionButton
          title="Library"
          icon="images-outline"
          look="outlined"
          disabled={isAdding}
          onPress={() => onAdd('library')}
        />
        <ActionButton
          title="Files"
          icon="folder-outline"
          look="outlined"
          disabled={isAdding}
          onPress={() => onAdd('files')}
        />
      </SideBySide>
      <ActionButton
        title="Take photo"
        icon="camera-outline"
        look={look}
        disabled={isAdding}
        onPress={() => onAdd('camera')}
      />
    </>
  );
}
