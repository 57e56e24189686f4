import { ROUTES } from '../../config/routeNames';
import { createCantoneseClip } from '../clips';
import { defineToy } from './defineToy';

const BACKDROP = 'backdrop_art_room';

export const DRAWING_TOY = defineToy({
  id: 'draw-canvas',
  title: { zhHant: '畫畫', en: 'Drawing' },
  titleReadings: { 畫畫: 'waak6 waa2' },
  backdrop: BACKDROP,
  routeName: ROUTES.drawingGallery,
  order: 1,
  speech: {
    menu: createCantoneseClip('一齊畫畫啦！攞張新紙，或者揀返你幅畫。', {
      畫畫: 'waak6 waa2',
      幅畫: 'fuk1 waa2',
    }),
    start: createCantoneseClip('揀隻顏色，用手指畫啦！', { 畫: 'waak6' }),
    finish: createCantoneseClip('嘩！你幅畫好靚呀！', { 幅畫: 'fuk1 waa2' }),
    paperNearlyFull: createCantoneseClip('呢張紙就快畫滿喇。', { 畫: 'waak6' }),
    paperFull: createCantoneseClip(
      '呢張紙畫滿喇！我幫你收好，你攞過張新紙啦。',
      {
        畫: 'waak6',
      },
    ),
    galleryFull: createCantoneseClip(
      '畫簿滿喇！想要新紙，就要先揀一幅唔要嘅。',
      {
        畫簿: 'waa2 bou2',
      },
    ),
    pickToDiscard: createCantoneseClip('你唔要邊一幅呀？'),
    confirmDiscard: createCantoneseClip(
      '真係唔要呢幅？唔要就撳垃圾桶，想留低就撳個心心。',
    ),
    readError: createCantoneseClip('哎呀，開唔到呀。再試吓吖。'),
  },
});

export const COLOURING_TOY = defineToy({
  id: 'fill-regions',
  title: { zhHant: '填色', en: 'Colouring' },
  backdrop: BACKDROP,
  routeName: ROUTES.colouringPages,
  order: 2,
  speech: {
    menu: createCantoneseClip('一齊填顏色啦！你鍾意邊一幅呀？'),
    start: createCantoneseClip('揀隻顏色，再撳吓幅圖啦！'),
    finish: createCantoneseClip('嘩！啲顏色好靚呀！'),
  },
});

export const JIGSAW_TOY = defineToy({
  id: 'assemble-jigsaw',
  title: { zhHant: '砌圖', en: 'Jigsaw' },
  backdrop: BACKDROP,
  routeName: ROUTES.jigsawPictures,
  order: 3,
  speech: {
    menu: createCantoneseClip('一齊砌圖啦！你想砌邊一幅呀？'),
    start: createCantoneseClip('將啲砌圖拉去啱嘅位置啦！'),
    finish: createCantoneseClip('砌好喇！你好叻呀！'),
  },
});

export const ART_TOYS = [DRAWING_TOY, COLOURING_TOY, JIGSAW_TOY];
