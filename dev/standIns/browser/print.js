import { createQueue } from '../../../src/rules/queue';
import { withPageMargins } from '../../../src/services/print';

const TIMEOUT_MS = 90000;
const enqueue = createQueue();

// A page cannot make a PDF file by itself, so dev/server/printPdf.js does it.
async function printOnServer(html) {
  const response = await fetch('/dev/print', {
    method: 'POST',
    body: withPageMargins(html),
    signal: AbortSignal.timeout(TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(await response.text());
  return URL.createObjectURL(await response.blob());
}

export const print = { toPdf: (html) => enqueue(() => printOnServer(html)) };
