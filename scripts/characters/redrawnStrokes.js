// Strokes whose Hong Kong form differs from the source, by character and stroke
// index, in the 1024 box with y down. They modify the source's glyphs, so they
// are under the Arphic Public License too (src/assets/strokes/ARPHICPL.TXT).
const REDRAWN_STROKES = {
  小: {
    // A short left-falling stroke (撇), where the source has a dot.
    1: {
      outline:
        'M268 412Q262 394 282 399Q320 412 338 446Q344 458 332 472Q262 582 138 654Q114 664 128 642Q218 540 258 458Q270 434 268 412Z',
      median: [
        [278, 410],
        [299, 454],
        [240, 546],
        [132, 650],
      ],
    },
  },
  少: {
    // A vertical with a hook (豎鈎), where the source has none.
    0: {
      outline:
        'M460 117Q496 180 486 440Q485 496 476 504Q468 510 408 497Q384 493 402 512Q460 556 482 588Q497 606 514 586Q542 548 538 488Q530 330 543 227Q544 196 564 157Q571 147 558 132Q501 84 468 96Q453 100 460 117Z',
      median: [
        [470, 109],
        [489, 119],
        [518, 155],
        [511, 420],
        [510, 516],
        [492, 548],
        [406, 503],
      ],
    },
    // A short left-falling stroke, as in 小.
    1: {
      outline:
        'M290 306Q284 288 304 293Q340 305 357 337Q363 349 351 362Q288 460 176 526Q152 536 166 514Q246 422 281 349Q292 327 290 306Z',
      median: [
        [300, 304],
        [320, 345],
        [266, 428],
        [170, 522],
      ],
    },
  },
};

module.exports = { REDRAWN_STROKES };
