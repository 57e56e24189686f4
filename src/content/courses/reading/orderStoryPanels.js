import { createCantoneseClip, createClipWithReadings } from '../../clips';
import { defineGame } from '../../defineGame';
import { defineSkill } from '../../questionParts';
import { CAUSE_STORIES, PROCESS_STORIES } from './tramStories';

const PANEL_DURATION_MS = 900;
const READINGS = {
  竇: 'dau3',
  瀉: 'se2',
  種一: 'zung3 jat1',
  畫間: 'waak6 gaan1',
  棘: 'kik1',
  啤啤: 'bi4 bi1',
  油咗: 'jau4 zo2',
  卡咗: 'kaa1 zo2',
  亂掉: 'lyun2 deu6',
};

// prettier-ignore
const SKILLS = {
  sequence: defineSkill({
    id: 'sequence-events',
    name: { zhHant: '排列事情的先後', en: 'Putting events in order' },
    homeTip: { zhHant: '睡前請孩子説説今天先做了甚麼，後來做了甚麼。', en: 'At bedtime, ask what happened first today, and what came next.' },
  }),
  cause: defineSkill({
    id: 'link-cause-and-effect',
    name: { zhHant: '明白故事的因果', en: 'Seeing why things happen in a story' },
    homeTip: { zhHant: '講故事時停一停，問孩子「為甚麼會這樣？」', en: 'Pause in a story to ask, “Why did that happen?”' },
  }),
};

/** For each class and stage: the stories, and the numbers of the panels to order. */
// prettier-ignore
const STAGES_BY_CLASS = {
  N: [
    { stories: PROCESS_STORIES, numbers: [2, 5] },
    { stories: PROCESS_STORIES, numbers: [1, 2] },
    { stories: CAUSE_STORIES, numbers: [2, 3] },
  ],
  K1: [
    { stories: PROCESS_STORIES, numbers: [1, 3, 5] },
    { stories: PROCESS_STORIES, numbers: [2, 3, 4] },
    { stories: CAUSE_STORIES, numbers: [2, 3, 4] },
  ],
  K2: [
    { stories: PROCESS_STORIES, numbers: [1, 2, 4, 5] },
    { stories: CAUSE_STORIES, numbers: [1, 2, 3, 4] },
    { stories: CAUSE_STORIES, numbers: [2, 3, 4, 5] },
  ],
  K3: [
    { stories: PROCESS_STORIES, numbers: [1, 2, 3, 4, 5] },
    { stories: CAUSE_STORIES, numbers: [1, 2, 3, 4, 5], asksWhy: true },
    { stories: CAUSE_STORIES, numbers: [1, 2, 3, 4, 5], asksWhy: true, hasIntruder: true },
  ],
};

/** `panelId` is `<story id>_<number>`. */
function createPanelChoice(panelId) {
  const [storyId, number] = panelId.split('_');
  const { panels } = [...PROCESS_STORIES, ...CAUSE_STORIES].find(
    ({ id }) => id === storyId,
  );
  const [spoken, zhHant, en] = panels[number - 1];
  return {
    id: panelId,
    illustration: `panel_${panelId}`,
    isFullBleed: true,
    label: { zhHant, en },
    audio: createClipWithReadings(spoken, READINGS),
  };
}

function createPromptFields({ why }, { asksWhy, hasIntruder }) {
  if (!asksWhy) {
    return {
      prompt: {
        zhHant: '哪件事先發生？順着次序放上電車。',
        en: 'What comes first? Put the story on the tram.',
      },
      promptAudio: createCantoneseClip(
        '邊樣先，邊樣後呢？順住次序放上電車吖。',
      ),
    };
  }
  const [spoken, zhHant, en] = why;
  return {
    promptAudio: createCantoneseClip(spoken, { 嘅: 'ge2' }),
    ...(hasIntruder
      ? {
          prompt: {
            zhHant: `${zhHant}有一幅圖是多餘的。`,
            en: `${en} One picture is extra.`,
          },
          targetAudio: createCantoneseClip(
            '排好個故事。小心，有一幅圖係唔關事㗎。',
          ),
        }
      : {
          prompt: {
            zhHant: `${zhHant}把故事排好。`,
            en: `${en} Order the story.`,
          },
          targetAudio: createCantoneseClip('排好個故事就知道喇。'),
        }),
  };
}

function createQuestions({ classLevel, stage }) {
  const settings = STAGES_BY_CLASS[classLevel][stage - 1];
  const { stories, numbers, hasIntruder } = settings;
  return stories.map(story => {
    const panelIds = numbers.map(number => `${story.id}_${number}`);
    const panels = panelIds.map(createPanelChoice);
    return {
      key: story.id,
      ...createPromptFields(story, settings),
      choices: hasIntruder
        ? [...panels, createPanelChoice(story.intruderId)]
        : panels,
      scene: { hasTram: true },
      answer: { rule: 'equals', value: panelIds },
      successAudio: panels.map(({ audio }) => audio),
      celebrationMs: PANEL_DURATION_MS * panels.length,
      learningItem: story.why ? SKILLS.cause : SKILLS.sequence,
    };
  });
}

export const ORDER_STORY_PANELS_GAME = defineGame({
  id: 'order-story-panels',
  subject: 'reading',
  title: { zhHant: '故事電車', en: 'Story Tram' },
  illustration: 'tile_order_story_panels',
  backdrop: 'backdrop_tram_street',
  interaction: 'orderItems',
  createQuestions,
});
