import { createCantoneseClip, createEffectClip } from './clips';

export const EFFECTS = Object.fromEntries(
  [
    'bell',
    'coin',
    'correct',
    'crunch',
    'cymbal',
    'drop',
    'drum',
    'fanfare',
    'flip',
    'horn',
    'pop',
    'retry',
    'splash',
    'star',
    'tap',
    'unlock',
    'whoosh',
    'wipe',
  ].map(name => [name, createEffectClip(name)]),
);

/** The C major scale on a xylophone, lowest note first. */
export const NOTES = [1, 2, 3, 4, 5, 6, 7, 8].map(degree =>
  createEffectClip(`note_${degree}`),
);

const createClips = texts => texts.map(text => createCantoneseClip(text));

export const PRAISE_CLIPS = createClips([
  '啱喇！',
  '好叻呀！',
  '做得好！',
  '好嘢！',
  '真係叻！',
]);

export const RETRY_CLIPS = createClips([
  '再試吓吖。',
  '唔緊要，再嚟過。',
  '再諗吓。',
]);

export const SPEECH = {
  hint: createCantoneseClip('睇吓呢度吖。'),
  welcome: createCantoneseClip('你好呀！我係小恐龍。請爸爸媽媽幫你填名吖。'),
  home: createCantoneseClip('今日想玩啲咩呀？揀一個啦！'),
  askGrownUp: createCantoneseClip('呢度鎖住咗，請大人幫幫手吖。'),
  playEarlierFirst: createCantoneseClip('玩完前面嗰關，就可以玩呢關㗎喇。'),
  parentGate: createCantoneseClip('呢度係大人用㗎，請大人嚟幫手吖。'),
  starTotal: createCantoneseClip('呢啲係你儲到嘅星星！'),
  volumeSample: createCantoneseClip('聽唔聽到我呀？'),
  levelUnlocked: createCantoneseClip('你升級喇！新嘅一級開咗喇！'),
  ladderComplete: createCantoneseClip('你爬到最高喇！好犀利呀！'),
};

/** What Dino says at the end of a round, by stars. */
export const ROUND_END_CLIPS = {
  1: createCantoneseClip('你完成咗喇！送一粒星俾你！'),
  2: createCantoneseClip('做得好！你有兩粒星呀！'),
  3: createCantoneseClip('好叻呀！你攞到三粒星呀！'),
};
