import { createAction } from '@reduxjs/toolkit';

/** Sets { pages, plates, settings } in one step. The settings may be only some of them. */
export const logbookReplaced = createAction('logbook/replaced');

/** Carries the stored state, to which the store goes back. */
export const writeFailed = createAction('logbook/writeFailed');

/** No reducer handles this action. It notifies subscribers that the committed state changed. */
export const writeFinished = createAction('logbook/writeFinished');
