import { hideAsync, preventAutoHideAsync } from 'expo-splash-screen';

/** For an entry file to call before the first frame, so that nothing shows ahead of the lock. */
export const holdSplash = () => preventAutoHideAsync();

export const splash = { hide: () => hideAsync() };
