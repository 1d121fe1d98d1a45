import { transferChanged } from '../slices/transfer';

/** Dispatches `thunk` once no other holds this `flag` of the transfer slice. */
export const exclusively =
  (flag, thunk) =>
  async (dispatch, getState, { until }) => {
    const isFree = ({ transfer }) => !transfer[flag];
    while (!isFree(getState())) await until(isFree);
    dispatch(transferChanged({ [flag]: true }));
    try {
      return await dispatch(thunk);
    } finally {
      dispatch(transferChanged({ [flag]: false }));
    }
  };
