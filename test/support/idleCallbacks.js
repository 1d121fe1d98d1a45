// React Native and Chromium provide `requestIdleCallback`. Node does not.
globalThis.requestIdleCallback = (callback) => setTimeout(callback, 0);
