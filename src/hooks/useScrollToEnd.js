import { useRef } from 'react';

/**
 * A virtualized list grows as its further rows are measured, so one scroll can stop short. After
 * `scrollToEnd`, the list with `listProps` follows its end until a drag or `stopFollowing`.
 */
export function useScrollToEnd() {
  const listRef = useRef(null);
  const isFollowing = useRef(false);

  function followEnd() {
    if (isFollowing.current) listRef.current?.scrollToEnd({ animated: false });
  }

  function scrollToEnd() {
    isFollowing.current = true;
    followEnd();
  }

  function stopFollowing() {
    isFollowing.current = false;
  }

  const listProps = {
    ref: listRef,
    onContentSizeChange: followEnd,
    onScrollBeginDrag: stopFollowing,
  };
  return { listProps, scrollToEnd, stopFollowing };
}
