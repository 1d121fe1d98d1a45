import { rangeError } from '../rules/periods';
import { Refusal } from '../rules/refusal';
import { commit } from './commit';
import { discardFiles, removeFiles, storeImage } from './fileActions';
import { deviceNoted } from './slices/device';
import { phoneSettingsChanged, settingsChanged } from './slices/settings';

// PNG keeps a logo's transparency.
const LOGO = { longEdge: 600, quality: 1, format: 'png' };

export const saveSettings = (values) => commit(settingsChanged(values));

/** Sets the dashboard's range. The custom mode comes with its { from, to }. */
export const chooseRange = (rangeMode, range) =>
  commit(() => {
    if (rangeMode !== 'custom') return phoneSettingsChanged({ rangeMode });
    if (rangeError(range)) throw new Refusal(rangeError(range));
    return phoneSettingsChanged({ rangeMode, rangeFrom: range.from, rangeTo: range.to });
  });

const setLogoPath = (logoPath) => async (dispatch) => {
  let former;
  await dispatch(
    commit((state) => {
      former = state.settings.logoPath;
      return settingsChanged({ logoPath });
    }),
  );
  if (former) await dispatch(removeFiles([former]));
};

export const removeLogo = () => setLogoPath(null);

export const chooseLogo =
  () =>
  async (dispatch, _getState, { pickers }) => {
    // Or a logo that is picked while Android ends the app would pass for a trip's photo.
    await dispatch(commit(deviceNoted({ lastPick: null })));
    const [pick] = await pickers.library({ limit: 1 });
    if (!pick) return;
    await dispatch(storeImage(pick, LOGO, ({ path }) => dispatch(setLogoPath(path))));
    await dispatch(discardFiles(pick.uri));
  };
