import { showMoment } from '../../src/rules/moments';
import { showMoney } from '../../src/rules/money';
import { palette } from '../../src/theme';

/** Runs `paint` with a few brushes over a browser's canvas, and gives the picture as a data uri. */
function picture(width, height, mime, paint) {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  function box(colour, x, y, across, down, corners = 0) {
    context.fillStyle = colour;
    context.beginPath();
    context.roundRect(x, y, across, down, corners);
    context.fill();
  }
  function write(colour, font, text, x, y) {
    Object.assign(context, { fillStyle: colour, font: `${font} sans-serif` });
    context.fillText(text, x, y);
  }
  const disc = (colour, x, y, r) => box(colour, x - r, y - r, 2 * r, 2 * r, r);
  paint({ context, box, disc, write });
  return canvas.toDataURL(mime, 0.8);
}

function paintCars({ box, disc }, random) {
  for (const deck of [360, 500]) {
    box(palette.ink, 70, deck, 670, 12);
    for (const x of [90, 305, 520]) {
      const paint = random.pick([palette.red, palette.green, palette.orange, palette.muted]);
      box(paint, x + 30, deck - 104, 125, 60, [24, 44, 0, 0]);
      box(palette.wash, x + 44, deck - 94, 94, 28, [14, 30, 0, 0]);
      box(paint, x, deck - 62, 198, 46, [14, 26, 8, 8]);
      [42, 156].forEach((axle) => disc(palette.ink, x + axle, deck - 18, 18));
    }
  }
  [70, 292, 507, 730].forEach((x) => box(palette.ink, x, 360, 10, 150));
}

const truckPhoto = (trip, place, random) =>
  picture(1024, 768, 'image/jpeg', (brushes) => {
    const { box, disc, write } = brushes;
    box(random.pick([palette.wash, palette.greenTint, palette.orangeTint]), 0, 0, 1024, 768);
    for (let x = 0; x < 1024; x += 180) box(palette.line, x, random.between(170, 380), 165, 420);
    box(palette.outline, 0, 570, 1024, 198);
    write(palette.muted, 'bold 56px', place, 70, 120);
    if (trip.category === 'AUTO') {
      paintCars(brushes, random);
    } else {
      box(random.pick([palette.orange, palette.muted, palette.red]), 70, 260, 670, 250, 8);
      write(palette.onFill, 'bold 54px', trip.client, 110, 405);
    }
    box(palette.ink, 70, 510, 880, 36);
    box(palette.green, 760, 300, 195, 230, [14, 48, 8, 0]);
    box(palette.wash, 840, 335, 95, 80, [6, 28, 6, 6]);
    write(palette.onFill, 'bold 28px', trip.plateText, 790, 480);
    for (const x of [170, 280, 660, 860]) {
      disc(palette.ink, x, 570, 50);
      disc(palette.line, x, 570, 22);
    }
  });

const paperPhoto = (title, lines) =>
  picture(768, 1024, 'image/jpeg', ({ box, write }) => {
    box(palette.muted, 0, 0, 768, 1024);
    box(palette.card, 50, 50, 668, 924, 6);
    write(palette.ink, 'bold 56px', title, 95, 240);
    lines.forEach((line, row) => {
      write(palette.ink, '32px', line, 95, 350 + row * 100);
      box(palette.line, 95, 380 + row * 100, 578, 3);
    });
  });

export function attachmentPicture(trip, file, random) {
  const { loadingPoint, deliveryPoint, plateText } = trip;
  const stamp = [plateText, showMoment(file.createdAt)];
  if (file.kind === 'receipt') return paperPhoto(showMoney(file), ['Diesel and tolls', ...stamp]);
  if (file.kind === 'waybill') {
    const load = [trip.client, `From ${loadingPoint}`, `To ${deliveryPoint}`];
    return paperPhoto(trip.waybillNo, [...load, ...stamp]);
  }
  return truckPhoto(trip, file.kind === 'departure' ? loadingPoint : deliveryPoint, random);
}

export const signaturePicture = (random) =>
  picture(720, 360, 'image/png', ({ context, box }) => {
    box(palette.card, 0, 0, 720, 360);
    Object.assign(context, { strokeStyle: palette.ink, lineWidth: 5, lineJoin: 'round' });
    context.beginPath();
    context.moveTo(90, 240);
    for (let x = 90; x < 520; x += 48) {
      const top =
        x === 90 || random.chance(0.3) ? random.between(10, 60) : random.between(150, 190);
      context.bezierCurveTo(x + 95, top, x - 35, top, x + 48, random.between(215, 245));
    }
    context.bezierCurveTo(760, 190, 420, 280, 150, 290);
    context.stroke();
  });

export const logoPicture = (companyName) =>
  picture(256, 256, 'image/png', ({ context, disc, write }) => {
    disc(palette.orange, 128, 128, 124);
    context.textAlign = 'center';
    write(palette.onFill, 'bold 150px', companyName[0], 128, 190);
  });
