import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';
import { Platform } from 'react-native';
import { createQueue } from '../rules/queue';
import { withTimeout } from '../rules/timeout';
import { newScratchFile } from './scratch';

const A4 = { width: 595, height: 842 };
const MARGIN = 36;
// expo-print waits for ever on a web view that has died.
const TIMEOUT_MS = 90000;

const enqueue = createQueue();

export const withPageMargins = (html) =>
  html.replace('</head>', `<style>@page { margin: ${MARGIN}pt; }</style></head>`);

// iOS takes its margins as an option and Android as CSS. Without `textZoom`, Android would
// scale the text by the phone's font size.
const pageOptions = (html) =>
  Platform.OS === 'ios'
    ? { ...A4, html, margins: { top: MARGIN, right: MARGIN, bottom: MARGIN, left: MARGIN } }
    : { ...A4, html: withPageMargins(html), textZoom: 100 };

async function printNamed(html, name) {
  const printed = await withTimeout(printToFileAsync(pageOptions(html)), TIMEOUT_MS);
  // iOS resolves without a file when rendering gave no data.
  if (!printed?.uri) throw new Error('Printing gave no file.');
  const named = newScratchFile(name);
  await new File(printed.uri).move(named);
  return named.uri;
}

export const print = {
  toPdf: (html, name) => enqueue(() => printNamed(html, name)),
};
