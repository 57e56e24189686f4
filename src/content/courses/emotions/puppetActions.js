/*
 * What Ming can do. `pose` names his drawing, `puppet_pose_<pose>`, and
 * `propPosition` is where the scene's prop ends up.
 */

/** `unkindIds` and `unsuitableIds` are distractors: rude, or polite but of no use here. */
// prettier-ignore
export const KIND_ACTIONS = {
  greet: { pose: 'wave', spoken: '揮手講：你好！', zhHant: '揮手打招呼', en: 'Wave and say hello', unkindIds: ['ignore', 'tease'], unsuitableIds: ['farewell'] },
  farewell: { pose: 'leave', spoken: '揮手講：拜拜！', zhHant: '揮手説再見', en: 'Wave goodbye', unkindIds: ['ignore', 'tease'], unsuitableIds: ['apologise'] },
  thankForGift: { pose: 'bow', propPosition: 'actor', spoken: '雙手接住，講多謝。', zhHant: '雙手接過，説多謝', en: 'Take it and say thank you', unkindIds: ['snatch', 'toss', 'ignore'], unsuitableIds: ['farewell', 'apologise'] },
  thankForHelp: { pose: 'nod', spoken: '笑住講：唔該！', zhHant: '微笑道謝', en: 'Say thank you for the help', unkindIds: ['ignore', 'tease', 'shout'], unsuitableIds: ['greet'] },
  wait: { pose: 'wait', propPosition: 'friend', spoken: '唔心急，等一陣。', zhHant: '耐心等候', en: 'Wait for his turn', unkindIds: ['push', 'shout', 'tease'], unsuitableIds: ['apologise'] },
  ask: { pose: 'ask', propPosition: 'friend', spoken: '問：你用完可唔可以到我呀？', zhHant: '有禮貌地問', en: 'Ask for a turn', unkindIds: ['snatch', 'push', 'shout'], unsuitableIds: ['apologise'] },
  passOn: { pose: 'offer', propPosition: 'friend', spoken: '講：到你喇！', zhHant: '讓給對方', en: 'Say, “Your turn!”', unkindIds: ['hoard', 'shoo', 'tease'], unsuitableIds: ['greet'] },
  takeTurns: { pose: 'swap', spoken: '講：我哋輪流啦！', zhHant: '提議輪流', en: 'Suggest taking turns', unkindIds: ['snatch', 'hoard', 'push', 'shout'], unsuitableIds: ['farewell'] },
  apologise: { pose: 'sorry', spoken: '講：對唔住。', zhHant: '説對不起', en: 'Say sorry', unkindIds: ['ignore', 'laugh', 'shout'], unsuitableIds: ['thankForGift', 'greet'] },
  retry: { pose: 'calm', spoken: '靜一靜，再試過。', zhHant: '冷靜下來再試', en: 'Stay calm and try again', unkindIds: ['toss', 'shout', 'push'], unsuitableIds: ['farewell'] },
  explain: { pose: 'calm', spoken: '慢慢講：我唔開心。', zhHant: '好好説出感受', en: 'Calmly say how he feels', unkindIds: ['push', 'shout', 'toss'], unsuitableIds: ['thankForGift'] },
  invite: { pose: 'invite', spoken: '講：一齊嚟啦！', zhHant: '邀請對方加入', en: 'Say, “Come and join in!”', unkindIds: ['shoo', 'ignore', 'laugh'], unsuitableIds: ['farewell'] },
  comfort: { pose: 'comfort', spoken: '講：唔緊要，我陪你。', zhHant: '安慰對方', en: 'Say, “I’ll stay with you.”', unkindIds: ['laugh', 'ignore', 'tease'], unsuitableIds: ['farewell', 'thankForGift'] },
  share: { pose: 'offer', spoken: '講：我哋一人一半啦！', zhHant: '一人一半', en: 'Share half each', unkindIds: ['hoard', 'snatch', 'shoo'], unsuitableIds: ['farewell'] },
  drawLots: { pose: 'guess', spoken: '包剪揼，決定邊個先。', zhHant: '猜拳決定', en: 'Play rock, paper, scissors', unkindIds: ['push', 'snatch', 'shout'], unsuitableIds: ['farewell'] },
  combine: { pose: 'combine', spoken: '將兩個主意合埋一齊。', zhHant: '把兩個主意合起來', en: 'Put both ideas together', unkindIds: ['shout', 'shoo', 'toss'], unsuitableIds: ['farewell'] },
};

// prettier-ignore
export const UNKIND_ACTIONS = {
  ignore: { pose: 'ignore', spoken: '擰轉面，唔理人。', zhHant: '不理睬', en: 'Turn away' },
  tease: { pose: 'tease', spoken: '扮鬼臉。', zhHant: '扮鬼臉', en: 'Pull a face' },
  snatch: { pose: 'snatch', propPosition: 'actor', spoken: '一手搶過嚟。', zhHant: '搶過來', en: 'Snatch it' },
  push: { pose: 'push', spoken: '推開人。', zhHant: '推人', en: 'Push' },
  shout: { pose: 'shout', spoken: '大叫，發脾氣。', zhHant: '大叫', en: 'Shout' },
  toss: { pose: 'toss', propPosition: 'air', spoken: '亂咁掟嘢。', zhHant: '亂丟東西', en: 'Throw things' },
  hoard: { pose: 'hoard', propPosition: 'chest', spoken: '霸住，唔俾人。', zhHant: '霸佔', en: 'Keep it to himself' },
  laugh: { pose: 'laugh', spoken: '指住人笑。', zhHant: '取笑人', en: 'Point and laugh' },
  shoo: { pose: 'shoo', spoken: '講：走開！', zhHant: '叫人走開', en: 'Say, “Go away!”' },
};
