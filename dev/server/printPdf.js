const { text } = require('node:stream/consumers');
const { launchOptions } = require('./chromium');

const ROUTE = '/dev/print';
const LOOPBACK = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
const LOCAL_HOST = /^(localhost|127\.0\.0\.1)(:\d+)?$/;

// Any web page can post to localhost, so only the app's own page may start a browser here.
function isOwnPage({ socket, headers }) {
  return (
    LOOPBACK.includes(socket.remoteAddress) &&
    LOCAL_HOST.test(headers.host ?? '') &&
    headers.origin === `http://${headers.host}`
  );
}

async function renderPdf(html) {
  // Loaded on first use, since it would add half a second to every start of the dev server.
  const { chromium } = require('playwright-core');
  const browser = await chromium.launch(launchOptions());
  try {
    const page = await browser.newPage({ javaScriptEnabled: false, offline: true });
    await page.setContent(html);
    return await page.pdf({ format: 'A4', printBackground: true });
  } finally {
    await browser.close();
  }
}

function reply(response, status, type, body) {
  response.writeHead(status, { 'Content-Type': type });
  response.end(body);
}

/** Middleware that answers HTML posted to /dev/print with an A4 PDF from the local Chromium. */
async function printPdf(request, response, next) {
  if (request.url !== ROUTE) return next();
  if (!isOwnPage(request)) return reply(response, 403, 'text/plain', 'Only the app may print.');
  if (request.method !== 'POST') return reply(response, 405, 'text/plain', 'Post the HTML.');
  try {
    return reply(response, 200, 'application/pdf', await renderPdf(await text(request)));
  } catch (error) {
    console.error(`Printing failed: ${error.message}`);
    return reply(response, 500, 'text/plain', error.message);
  }
}

module.exports = { printPdf };
