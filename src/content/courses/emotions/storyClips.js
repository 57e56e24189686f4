import { createClipWithReadings } from '../../clips';

const READINGS = {
  好朋友: 'hou2 pang4 jau5',
  張相: 'zoeng1 soeng2',
  彈錯: 'taan4 co3',
  匿: 'nei1',
  竇: 'dau3',
  瀉: 'se2',
  瀡: 'soe4',
  樂樂: 'lok6 lok6',
  畫畫: 'waak6 waa2',
  幅畫: 'fuk1 waa2',
  畫花: 'waak6 faa1',
  啤啤熊: 'be1 be1 hung2',
  行雷: 'haang4 leoi4',
  行山: 'haang4 saan1',
};

/** Returns the clip of `text`, with the readings of the names and polyphones in it. */
export function createStoryClip(text) {
  return createClipWithReadings(text, READINGS);
}
