/** The panel can be opened while the logbook is still loading, when nothing can be saved yet. */
export const afterLaunch =
  (thunk) =>
  async (dispatch, _getState, { until }) => {
    await until(({ session }) => session.status !== 'loading');
    return dispatch(thunk);
  };
