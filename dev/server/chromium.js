const fs = require('node:fs');
const path = require('node:path');

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome', 'google-chrome-stable'];
const MAC_APPS = [
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];
const WINDOWS_APPS = [
  'Chromium/Application/chrome.exe',
  'Google/Chrome/Application/chrome.exe',
  'Microsoft/Edge/Application/msedge.exe',
];
const QUIET_FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
  '--disable-quic',
  '--no-first-run',
];

const within = (folders, names) =>
  names.flatMap((name) => folders.filter(Boolean).map((folder) => path.join(folder, name)));

function findChromium(env) {
  if (env.CHROMIUM) return env.CHROMIUM;
  const found = [
    ...within((env.PATH ?? '').split(path.delimiter), COMMANDS),
    ...MAC_APPS,
    ...within([env.LOCALAPPDATA, env.PROGRAMFILES, env['PROGRAMFILES(X86)']], WINDOWS_APPS),
  ].find((file) => fs.existsSync(file));
  if (!found) throw new Error('No Chromium or Chrome was found. Set CHROMIUM to its full path.');
  return found;
}

/** Playwright's launch options for the browser that this computer already has. */
const launchOptions = () => ({ executablePath: findChromium(process.env), args: QUIET_FLAGS });

module.exports = { launchOptions };
