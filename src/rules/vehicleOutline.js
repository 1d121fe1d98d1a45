// A car seen from above, nose up, with its sides folded out flat. The screen and the PDF both
// draw it from this description.

export const OUTLINE = { width: 320, height: 440, markRadius: 13 };

const MIRRORED = `translate(${OUTLINE.width} 0) scale(-1 1)`;
const circle = (x, y, r) =>
  `M${x} ${y - r}a${r} ${r} 0 1 0 0 ${2 * r}a${r} ${r} 0 1 0 0 ${-2 * r}Z`;

// `path` is the part's shape, `detail` a window or hub drawn on it, `spot` where its marks go.
const CENTRE = {
  frontBumper: {
    label: 'Front bumper',
    path: 'M104 50V40Q104 8 138 8H182Q216 8 216 40V50Z',
    detail:
      'M110 42Q110 24 126 18L132 36Q124 42 110 42ZM210 42Q210 24 194 18L188 36Q196 42 210 42Z',
    spot: [160, 29],
  },
  bonnet: { label: 'Bonnet', path: 'M104 54H216V140Q160 122 104 140Z', spot: [160, 92] },
  windscreen: {
    label: 'Windscreen',
    path: 'M104 144Q160 126 216 144L204 188Q160 178 116 188Z',
    shaded: true,
    spot: [160, 159],
  },
  roof: { label: 'Roof', path: 'M116 192Q160 182 204 192V292Q160 300 116 292Z', spot: [160, 242] },
  rearWindow: {
    label: 'Rear window',
    path: 'M116 296Q160 304 204 296L216 336Q160 350 104 336Z',
    shaded: true,
    spot: [160, 321],
  },
  boot: { label: 'Boot', path: 'M104 340Q160 354 216 340V388H104Z', spot: [160, 368] },
  rearBumper: {
    label: 'Rear bumper',
    path: 'M104 392H216V406Q216 432 188 432H132Q104 432 104 406Z',
    detail: 'M110 398H132V408H111ZM210 398H188V408H209Z',
    spot: [160, 412],
  },
};

const SIDE = {
  FrontWing: {
    label: 'front wing',
    path: 'M28 44Q28 30 44 30Q70 30 74 70L78 146H28V126A30 30 0 0 0 28 66Z',
    spot: [60, 128],
  },
  FrontWheel: {
    label: 'front wheel',
    path: circle(28, 96, 25),
    detail: circle(28, 96, 14),
    spot: [28, 96],
  },
  Mirror: {
    label: 'mirror',
    path: 'M82 146Q80 128 92 128Q100 128 98 140L88 152Z',
    spot: [90, 136],
  },
  FrontDoor: {
    label: 'front door',
    path: 'M28 150H78L106 192V228H28Z',
    detail: 'M80 163L101 194V223H80Z',
    spot: [54, 189],
  },
  RearDoor: {
    label: 'rear door',
    path: 'M28 232H106V290L96 306H28Z',
    detail: 'M80 237H101V288L93 301H80Z',
    spot: [54, 269],
  },
  RearWheel: {
    label: 'rear wheel',
    path: circle(28, 350, 25),
    detail: circle(28, 350, 14),
    spot: [28, 350],
  },
  RearWing: {
    label: 'rear wing',
    path: 'M28 310H93L78 338L74 392Q72 412 50 412Q28 412 28 398V380A30 30 0 0 0 28 320Z',
    spot: [56, 390],
  },
};

const sideParts = (side, label, place) =>
  Object.entries(SIDE).map(([name, part]) => [
    `${side}${name}`,
    { ...part, label: `${label} ${part.label}`, upright: true, ...place(part.spot) },
  ]);

/** Parts without a `path` are picked from the list only. */
export const PARTS = {
  ...CENTRE,
  ...Object.fromEntries([
    ...sideParts('left', 'Left', (spot) => ({ spot })),
    ...sideParts('right', 'Right', ([x, y]) => ({
      spot: [OUTLINE.width - x, y],
      transform: MIRRORED,
    })),
  ]),
  lights: { label: 'Lights' },
  interior: { label: 'Interior' },
  underbody: { label: 'Underbody' },
  accessories: { label: 'Keys and accessories' },
};

/** A new mark is a diamond and any other a circle, so they differ without colour too. */
export function markShape({ x, y, isNew }) {
  const reach = OUTLINE.markRadius + 4;
  return isNew
    ? `M${x} ${y - reach}L${x + reach} ${y}L${x} ${y + reach}L${x - reach} ${y}Z`
    : circle(x, y, OUTLINE.markRadius);
}

const PER_LINE = 3;
const STEP = 2 * OUTLINE.markRadius + 2;
const within = (value, extent) => Math.min(Math.max(value, 18), extent - 18);

/** Gives `x` and `y` to each mark on a drawn part. Marks on one part sit side by side. */
export function placeMarks(marks) {
  const drawn = marks.filter((mark) => PARTS[mark.part]?.spot);
  return drawn.map((mark) => {
    const { spot, upright } = PARTS[mark.part];
    const together = drawn.filter((other) => other.part === mark.part);
    const index = together.indexOf(mark);
    const lines = Math.ceil(together.length / PER_LINE);
    const along = STEP * ((index % PER_LINE) - (Math.min(together.length, PER_LINE) - 1) / 2);
    const across = STEP * (Math.floor(index / PER_LINE) - (lines - 1) / 2);
    const [dx, dy] = upright ? [across, along] : [along, across];
    return {
      ...mark,
      x: within(spot[0] + dx, OUTLINE.width),
      y: within(spot[1] + dy, OUTLINE.height),
    };
  });
}
