import ActionButton from './ActionButton';
import Sheet from './Sheet';
import SideBySide from './SideBySide';
import Words from './Words';

export default function ConfirmSheet({
  title,
  message,
  action,
  keep = 'Cancel',
  danger,
  onAnswer,
}) {
  const decline = () => onAnswer(false);
  return (
    <Sheet
      title={title}
      onClose={decline}
      footer={
        <SideBySide>
          {keep && <ActionButton title={keep} look="outlined" tone="plain" onPress={decline} />}
          <ActionButton
            title={action}
            tone={danger ? 'danger' : 'good'}
            onPress={() => onAnswer(true)}
          />
        </SideBySide>
      }
    >
      <Words>{message}</Words>
    </Sheet>
  );
}
