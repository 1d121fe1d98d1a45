import { attachmentPicture, logoPicture, signaturePicture } from './pictures';
import { createRandom } from './random';

const PICTURED_TRIPS = 24;

/** Draws the logo and the files of the newest trips. Older files show as missing. Browser only. */
export async function keepSampleFiles({ trips, settings }, files) {
  const random = createRandom(trips.length);
  async function keep(path, draw) {
    if (!(await files.uriOf(path))) await files.keep(draw(), path);
  }

  await keep(settings.logoPath, () => logoPicture(settings.companyName));
  for (const trip of trips.slice(-PICTURED_TRIPS)) {
    for (const file of trip.attachments) {
      await keep(file.localPath, () => attachmentPicture(trip, file, random));
    }
    for (const { signature } of Object.values(trip.handover)) {
      if (signature) await keep(signature.imagePath, () => signaturePicture(random));
    }
  }
}
