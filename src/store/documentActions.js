import { strToU8 } from 'fflate';
import { reportPdf } from '../pdf/report/reportPdf';
import { evidenceOf } from '../pdf/trip/evidence';
import { tripPdf } from '../pdf/trip/tripPdf';
import { reportCsv } from '../rules/csv';
import { fileName, tripFileName } from '../rules/fileNames';
import { momentAt } from '../rules/moments';
import { Refusal } from '../rules/refusal';
import { existingTrip } from './changeTrip';
import { embedDrawing, embedPictures } from './documentPictures';
import { discardFiles } from './fileActions';
import { waitForIdle } from './queries/timeSlices';
import { demand, selectSettings, selectUnit } from './selectors';
import { shareFile } from './shareActions';

// `onProgress(done, total)` counts a step for each photo or row, and a last one for the file itself.

const PDF = { label: 'PDF', extension: 'pdf', mime: 'application/pdf' };
const CSV = { label: 'CSV file', extension: 'csv', mime: 'text/csv' };
const ROWS_PER_BATCH = 100;

const refuseWith = (message) => (cause) => {
  throw new Refusal(message, { cause, canRetry: true });
};

/** `make(onStep)` works through its `steps` and resolves with the uri of the file. */
const makeAndShare =
  ({ type, name, steps, onProgress }, make) =>
  async (dispatch) => {
    const onStep = (done) => onProgress?.(done, steps + 1);
    onStep(0);
    const uri = await make(onStep).catch(
      refuseWith(`Couldn't make the ${type.label}. Check that the phone has free storage.`),
    );
    onStep(steps + 1);
    await dispatch(shareFile(uri, { name, mime: type.mime })).catch(
      refuseWith(`Couldn't share the ${type.label}.`),
    );
  };

export const shareTripPdf =
  ({ tripId, includeReceipts = false, onProgress }) =>
  async (dispatch, getState, { files, print }) => {
    demand(getState(), 'tripPdf');
    const trip = existingTrip(getState(), tripId);
    const settings = selectSettings(getState());
    const evidence = evidenceOf(trip, includeReceipts);
    const { photos, documents } = evidence;
    const name = tripFileName(trip, PDF.extension);

    async function make(onPhoto) {
      const signatures = Object.values(trip.handover).map(({ signature }) => signature?.imagePath);
      const drawingPaths = [settings.logoPath, ...signatures];
      const pictures = await dispatch(embedPictures({ drawingPaths, photos, onPhoto }));
      const missingDocuments = new Set();
      for (const { localPath } of documents) {
        if (!(await files.uriOf(localPath).catch(() => null))) missingDocuments.add(localPath);
      }
      const madeAt = momentAt(Date.now());
      return print.toPdf(tripPdf({ evidence, settings, pictures, missingDocuments, madeAt }), name);
    }
    await dispatch(makeAndShare({ type: PDF, name, steps: photos.length, onProgress }, make));
  };

const reportFile = (type, { period, narrowedTo, range, trips }, onProgress) => ({
  type,
  name: fileName([`${period} report`, ...narrowedTo, range.from], type.extension),
  steps: trips.length,
  onProgress,
});

async function textOf({ rowOf, finish }, trips, onRows) {
  const rows = [];
  while (rows.length < trips.length) {
    if (rows.length) await waitForIdle();
    rows.push(...trips.slice(rows.length, rows.length + ROWS_PER_BATCH).map(rowOf));
    onRows(rows.length);
  }
  return finish(rows);
}

export const shareReportPdf =
  ({ report, includeReceipts = false, onProgress }) =>
  async (dispatch, getState, { print }) => {
    demand(getState(), 'reports');
    const settings = selectSettings(getState());
    const file = reportFile(PDF, report, onProgress);

    async function make(onRows) {
      const logo = await dispatch(embedDrawing(settings.logoPath));
      const madeAt = momentAt(Date.now());
      const pdf = reportPdf({ report, settings, logo, includeReceipts, madeAt });
      return print.toPdf(await textOf(pdf, report.trips, onRows), file.name);
    }
    await dispatch(makeAndShare(file, make));
  };

export const shareReportCsv =
  ({ report, includeReceipts = false, onProgress }) =>
  async (dispatch, getState, { files, region }) => {
    demand(getState(), 'reports');
    const unit = selectUnit(getState());
    const file = reportFile(CSV, report, onProgress);

    async function make(onRows) {
      const csv = reportCsv({ report, unit, decimal: region().decimal, includeReceipts });
      const bytes = strToU8(await textOf(csv, report.trips, onRows));
      const scratch = await files.openScratch(file.name);
      await scratch.write(bytes).catch(async (error) => {
        await dispatch(discardFiles(await scratch.close()));
        throw error;
      });
      return scratch.close();
    }
    await dispatch(makeAndShare(file, make));
  };
