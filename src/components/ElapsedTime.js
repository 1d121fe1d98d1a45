import { useClock } from '../hooks/useClock';
import { showDuration, timeOf } from '../rules/moments';

/** A component of its own, so that a tick redraws only this text. */
export default function ElapsedTime({ since }) {
  return useClock((now) => {
    const elapsed = now - timeOf(since);
    return elapsed < 0 ? `starts in ${showDuration(-elapsed)}` : showDuration(elapsed);
  });
}
