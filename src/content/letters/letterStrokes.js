import range from 'lodash/range';

/** The y of the four writing lines in the 1024 box, from the top. */
export const GUIDE_LINES = { top: 122, middle: 382, base: 642, bottom: 902 };

const { top: TOP, middle: MIDDLE, base: BASE, bottom: BOTTOM } = GUIDE_LINES;
const DEGREES_PER_SEGMENT = 10;

/**
 * Returns points along an ellipse. Angles are in degrees, anticlockwise on screen
 * from 3 o'clock; the pen moves clockwise when `to` is below `from`.
 */
function traceArc([x, y], [radiusX, radiusY = radiusX], from, to) {
  const segmentCount = Math.ceil(Math.abs(to - from) / DEGREES_PER_SEGMENT);
  return range(segmentCount + 1).map(index => {
    const angle =
      ((from + ((to - from) * index) / segmentCount) * Math.PI) / 180;
    return [
      Math.round(x + radiusX * Math.cos(angle)),
      Math.round(y - radiusY * Math.sin(angle)),
    ];
  });
}

/** Returns the points of the flat coordinate list `x1, y1, x2, y2, ...`. */
function traceLine(...coordinates) {
  return range(0, coordinates.length, 2).map(index =>
    coordinates.slice(index, index + 2),
  );
}

const traceStem = (x, from, to) => traceLine(x, from, x, to);
const traceBar = (y, from, to) => traceLine(from, y, to, y);
const traceDot = (x, y) => traceLine(x, y, x, y + 1);

/** Over the top from a stem at `x` and down to the base line, as in n. */
function traceArch(x, radius) {
  return [
    ...traceArc([x + radius, 492], [radius, 110], 180, 0),
    [x + 2 * radius, BASE],
  ];
}

/** A clockwise half loop from the stem at `x`, as in P. */
function traceLobe({ x, turnX, from, to }) {
  const radius = (to - from) / 2;
  return [
    [x, from],
    ...traceArc([turnX, from + radius], [radius], 90, -90),
    [x, to],
  ];
}

const BOWL = [125, 130];
const ANTICLOCKWISE_BOWL = traceArc([505, 512], BOWL, 35, 360);
const CLOCKWISE_BOWL = traceArc([520, 512], BOWL, 180, -150);
const CUP = [
  [400, MIDDLE],
  ...traceArc([512, 530], [112], 180, 360),
  [624, MIDDLE],
];
const CAPITAL_RING = traceArc([512, 382], [235, 260], 90, 450);
const CAPITAL_LOBE = traceLobe({ x: 370, turnX: 515, from: TOP, to: 402 });

/**
 * The centre line of each stroke, in writing order: unjoined print as British
 * schools teach it, with single-storey a and g and the pen kept down wherever a
 * letter retraces its stem.
 */
export const LETTER_MEDIANS = {
  a: [[...ANTICLOCKWISE_BOWL, ...traceStem(630, MIDDLE, BASE)]],
  b: [[...traceStem(395, TOP, BASE), ...CLOCKWISE_BOWL]],
  c: [traceArc([525, 512], BOWL, 45, 315)],
  d: [[...ANTICLOCKWISE_BOWL, ...traceStem(630, TOP, BASE)]],
  e: [[[390, 505], ...traceArc([512, 512], BOWL, 3, 320)]],
  f: [
    [...traceArc([575, 217], [95], 40, 180), [480, BASE]],
    traceBar(MIDDLE, 385, 605),
  ],
  g: [
    [
      ...ANTICLOCKWISE_BOWL,
      [630, MIDDLE],
      ...traceArc([510, 782], [120], 0, -155),
    ],
  ],
  h: [[...traceStem(400, TOP, BASE), ...traceArch(400, 112)]],
  i: [traceStem(512, MIDDLE, BASE), traceDot(512, 262)],
  j: [
    [[560, MIDDLE], ...traceArc([465, 807], [95], 0, -145)],
    traceDot(560, 262),
  ],
  k: [traceStem(415, TOP, BASE), traceLine(610, MIDDLE, 425, 512, 625, BASE)],
  l: [traceStem(512, TOP, BASE)],
  m: [
    [
      ...traceStem(322, MIDDLE, BASE),
      ...traceArch(322, 95),
      ...traceArch(512, 95),
    ],
  ],
  n: [[...traceStem(400, MIDDLE, BASE), ...traceArch(400, 112)]],
  o: [traceArc([512, 512], [130], 80, 440)],
  p: [[...traceStem(395, MIDDLE, BOTTOM), ...CLOCKWISE_BOWL]],
  q: [
    [...ANTICLOCKWISE_BOWL, ...traceLine(630, MIDDLE, 630, BOTTOM, 715, 825)],
  ],
  r: [
    [
      ...traceStem(435, MIDDLE, BASE),
      ...traceArc([545, 497], [110, 115], 180, 50),
    ],
  ],
  s: [
    [
      ...traceArc([514, 447], [92, 65], 25, 255),
      ...traceArc([510, 577], [98, 65], 75, -155),
    ],
  ],
  t: [
    [[485, 212], ...traceArc([565, 562], [80], 180, 310)],
    traceBar(MIDDLE, 390, 610),
  ],
  u: [[...CUP, [624, BASE]]],
  v: [traceLine(390, MIDDLE, 512, BASE, 634, MIDDLE)],
  w: [traceLine(312, MIDDLE, 412, BASE, 512, MIDDLE, 612, BASE, 712, MIDDLE)],
  x: [traceLine(395, MIDDLE, 629, BASE), traceLine(629, MIDDLE, 395, BASE)],
  y: [[...CUP, ...traceArc([509, 787], [115], 0, -155)]],
  z: [traceLine(400, MIDDLE, 624, MIDDLE, 400, BASE, 624, BASE)],

  A: [
    traceLine(512, TOP, 312, BASE),
    traceLine(512, TOP, 712, BASE),
    traceBar(470, 378, 646),
  ],
  B: [
    traceStem(370, TOP, BASE),
    [
      ...traceLobe({ x: 370, turnX: 510, from: TOP, to: 372 }),
      ...traceLobe({ x: 370, turnX: 530, from: 372, to: BASE }),
    ],
  ],
  C: [traceArc([545, 382], [235, 260], 45, 315)],
  D: [
    traceStem(330, TOP, BASE),
    traceLobe({ x: 330, turnX: 445, from: TOP, to: BASE }),
  ],
  E: [
    traceStem(370, TOP, BASE),
    traceBar(TOP, 370, 670),
    traceBar(MIDDLE, 370, 670),
    traceBar(BASE, 370, 670),
  ],
  F: [
    traceStem(370, TOP, BASE),
    traceBar(TOP, 370, 670),
    traceBar(MIDDLE, 370, 640),
  ],
  G: [[...traceArc([520, 382], [235, 260], 48, 350), [570, 427]]],
  H: [
    traceStem(340, TOP, BASE),
    traceStem(684, TOP, BASE),
    traceBar(MIDDLE, 340, 684),
  ],
  I: [
    traceStem(512, TOP, BASE),
    traceBar(TOP, 392, 632),
    traceBar(BASE, 392, 632),
  ],
  J: [[[610, TOP], ...traceArc([485, 517], [125], 0, -165)]],
  K: [traceStem(365, TOP, BASE), traceLine(665, TOP, 375, MIDDLE, 680, BASE)],
  L: [traceLine(380, TOP, 380, BASE, 670, BASE)],
  M: [
    traceStem(282, TOP, BASE),
    traceLine(282, TOP, 512, 560, 742, TOP, 742, BASE),
  ],
  N: [traceStem(330, TOP, BASE), traceLine(330, TOP, 694, BASE, 694, TOP)],
  O: [CAPITAL_RING],
  P: [traceStem(370, TOP, BASE), CAPITAL_LOBE],
  Q: [CAPITAL_RING, traceLine(570, 490, 745, 665)],
  R: [
    traceStem(370, TOP, BASE),
    [...CAPITAL_LOBE, ...traceLine(470, 402, 675, BASE)],
  ],
  S: [
    [
      ...traceArc([516, 250], [155, 128], 25, 255),
      ...traceArc([508, 512], [168, 130], 75, -155),
    ],
  ],
  T: [traceStem(512, TOP, BASE), traceBar(TOP, 322, 702)],
  U: [[[337, TOP], ...traceArc([512, 467], [175], 180, 360), [687, TOP]]],
  V: [traceLine(312, TOP, 512, BASE, 712, TOP)],
  W: [traceLine(212, TOP, 362, BASE, 512, TOP, 662, BASE, 812, TOP)],
  X: [traceLine(332, TOP, 692, BASE), traceLine(692, TOP, 332, BASE)],
  Y: [
    traceLine(327, TOP, 512, MIDDLE),
    traceLine(697, TOP, 512, MIDDLE, 512, BASE),
  ],
  Z: [traceLine(337, TOP, 687, TOP, 337, BASE, 687, BASE)],
};
