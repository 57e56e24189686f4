import { createListeningQuestions, splitIds } from '../cardQuestions';
import { defineLadder } from '../defineLadder';
import { createRiddles } from '../riddles';
import {
  ANIMAL_RIDDLES,
  BODY_RIDDLES,
  FAMILY_RIDDLES,
  FESTIVAL_RIDDLES,
  FOOD_RIDDLES,
  HYGIENE_RIDDLES,
  TRANSPORT_RIDDLES,
  WEATHER_RIDDLES,
  WORKER_RIDDLES,
} from './everydayRiddles';
import { createLifeCycleQuestions, createMaterialQuestions } from './science';
import { createHongKongQuestions, createSafetyQuestions } from './signs';

// Within a set, no picture shows another of its body parts prominently.
const BODY_PART_SETS = [
  'eye ear mouth hand foot tummy',
  'nose teeth finger knee shoulder',
].map(splitIds);

export const GENERAL_KNOWLEDGE_LADDER = defineLadder({
  id: 'general-knowledge',
  title: ['常識', 'Our world'],
  illustration: 'subject_general_knowledge',
  backdrop: 'backdrop_meadow',
  levels: [
    {
      title: ['身體部位', 'My body'],
      illustration: 'boy',
      homeTip: [
        '洗澡時説出身體部位，請孩子指一指。',
        'At bath time, name a part of the body for your child to point to.',
      ],
      createQuestions: random => [
        ...BODY_PART_SETS.flatMap(wordIds =>
          createListeningQuestions({ wordIds, random }),
        ),
        ...createRiddles(BODY_RIDDLES),
      ],
    },
    {
      title: ['動物', 'Animals'],
      illustration: 'lion',
      homeTip: [
        '看見動物時聊一聊：牠住在哪裏？吃甚麼？',
        'When you see an animal, talk about where it lives and what it eats.',
      ],
      createQuestions: () => createRiddles(ANIMAL_RIDDLES),
    },
    {
      title: ['食物', 'Food'],
      illustration: 'egg_tart',
      homeTip: [
        '逛街市時，請孩子分辨水果和蔬菜。',
        'At the market, let your child tell the fruit from the vegetables.',
      ],
      createQuestions: () => createRiddles(FOOD_RIDDLES),
    },
    {
      title: ['家人和衞生', 'Family and hygiene'],
      illustration: 'wash_hands',
      homeTip: [
        '看家庭照認稱呼；飯前請孩子帶大家去洗手。',
        'Name relatives in photos, and let your child lead hand-washing.',
      ],
      createQuestions: () => [
        ...createRiddles(FAMILY_RIDDLES, {
          stimulusIllustration: 'family',
          hasSpeakers: true,
        }),
        ...createRiddles(HYGIENE_RIDDLES),
      ],
    },
    {
      title: ['交通工具', 'Transport'],
      illustration: 'tram',
      homeTip: [
        '等車時一起認車，説説它們有甚麼用途。',
        'At the bus stop, name the vehicles and what each is for.',
      ],
      createQuestions: () => createRiddles(TRANSPORT_RIDDLES),
    },
    {
      title: ['幫助我們的人', 'People who help us'],
      illustration: 'firefighter',
      homeTip: [
        '遇見工作中的人，問孩子他們怎樣幫助大家。',
        'When you pass people at work, ask how they help us.',
      ],
      createQuestions: () => createRiddles(WORKER_RIDDLES),
    },
    {
      title: ['天氣和四季', 'Weather and seasons'],
      illustration: 'umbrella',
      homeTip: [
        '出門前請孩子看看天氣，自己選衣服。',
        'Before going out, let your child check the weather and pick clothes.',
      ],
      createQuestions: () => createRiddles(WEATHER_RIDDLES),
    },
    {
      title: ['節日', 'Festivals'],
      illustration: 'lantern',
      homeTip: [
        '過節時一起準備應節食物和裝飾。',
        'Prepare each festival’s food and decorations together.',
      ],
      createQuestions: () => createRiddles(FESTIVAL_RIDDLES),
    },
    {
      title: ['生命的成長', 'Life cycles'],
      readings: { 長: 'zoeng2' },
      illustration: 'sprout',
      homeTip: [
        '在濕棉花上種綠豆，每天看看它的變化。',
        'Sprout beans on damp cotton wool, and look at them each day.',
      ],
      createQuestions: createLifeCycleQuestions,
    },
    {
      title: ['安全標誌', 'Safety signs'],
      illustration: 'sign_wet_floor',
      homeTip: [
        '到商場時，請孩子找出緊急出口的標誌。',
        'In a shopping centre, let your child find the exit signs.',
      ],
      createQuestions: createSafetyQuestions,
    },
    {
      title: ['浮沉和磁石', 'Floating and magnets'],
      illustration: 'horseshoe_magnet',
      homeTip: [
        '由大人陪着，先猜一猜，再把東西放進水盆試試。',
        'Together, guess first and then try things in a bowl of water.',
      ],
      createQuestions: createMaterialQuestions,
    },
    {
      title: ['地標和天氣警告', 'Landmarks and warnings'],
      illustration: 'clock_tower',
      homeTip: [
        '一起看天氣報告，説説每個信號下該怎樣做。',
        'Watch the forecast together, and say what to do for each signal.',
      ],
      createQuestions: createHongKongQuestions,
    },
  ],
});
