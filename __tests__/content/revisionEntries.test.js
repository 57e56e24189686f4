import uniqBy from 'lodash/uniqBy';
import { AUDIO_MANIFEST } from '../../src/assets/audioManifest';
import { getContentItems, getQuestions } from '../../src/content/catalog';
import { getClipKey } from '../../src/content/clips';
import { listLearningItems } from '../../src/domain/attempts';
import {
  describeCharacter,
  describeSkill,
  describeSound,
  describeWord,
} from '../../src/domain/revisionEntries';

const listWeakItems = question =>
  listLearningItems(question).map(({ type, id }) => ({
    itemType: type,
    itemId: id,
    lastMissedQuestionId: question.id,
  }));
const WEAK_ITEMS = getContentItems().flatMap(({ id }) =>
  uniqBy(getQuestions(id).flatMap(listWeakItems), 'itemId'),
);

const hasAudio = ({ audio }) =>
  [audio].flat().every(clip => clip && getClipKey(clip) in AUDIO_MANIFEST);
const isComplete = entry => (entry.jyutping || entry.ipa) && hasAudio(entry);

test.each([
  ['char', describeCharacter, isComplete],
  ['sound', describeSound, isComplete],
  ['word', describeWord, isComplete],
  ['skill', describeSkill, ({ name, homeTip }) => name && homeTip],
])(
  'the report card can show any missed %s',
  (itemType, describeItem, isShowable) => {
    const faultyItems = WEAK_ITEMS.filter(
      item => item.itemType === itemType,
    ).filter(item => {
      const entry = describeItem(item);
      return !entry || !isShowable(entry);
    });

    expect(faultyItems).toEqual([]);
  },
);
