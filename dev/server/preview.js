// Serves the exported dev entry (`npm run build:web`) together with its print handler.
const fs = require('node:fs');
const http = require('node:http');
const path = require('node:path');
const sirv = require('sirv');
const { printPdf } = require('./printPdf');

const port = Number(process.env.PORT ?? 8090);
const site = path.resolve(__dirname, '../..', process.env.SITE ?? 'dist/web');

if (!fs.existsSync(path.join(site, 'index.html'))) {
  console.error(`There is no site in ${site}. Run "npm run build:web" first.`);
  process.exit(1);
}

const serveSite = sirv(site, { dev: true });

http
  .createServer((request, response) =>
    printPdf(request, response, () => serveSite(request, response)),
  )
  .listen(port, '127.0.0.1', () => console.log(`Haulnote is at http://localhost:${port}`));
