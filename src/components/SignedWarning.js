import Callout from './Callout';

/** Rendered above the controls that edit signed facts. */
export default function SignedWarning() {
  return (
    <Callout
      icon="pencil"
      title="This has been signed for"
      message="If you change the route, cargo or condition, the trip and its PDF show the signed value beside the new one."
    />
  );
}
