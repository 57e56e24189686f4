import mapValues from 'lodash/mapValues';
import { getClassQuestions } from '../../../../__tests__/support/getClassQuestions';
import { isCorrectResponse } from '../../../domain/answers';
import { BUILD_FACE_GAME as GAME } from './buildFace';

/* The English words that show each feeling in a caption, stated apart from the answer keys. */
// prettier-ignore
const CUES = {
  happy: /happy|present|favourite|swings|learnt|eats|gets|flies high|party|finds|plays|praised|scores|sprouts|pats|new boots|wants more|claps|dances|loves|wins|likes/,
  sad: /sad|drops|lost|loses|stops|moves far|died|dies|tears|cannot go|falls|no football|misses/,
  angry: /angry|snatche|kicks|scribbles|pushes|spoilt|stamps|scolds|shouts/,
  scared: /scared|hides|barks|buzzes|dark|trembles|clings|dare not|cannot look|runs|backs off|shakes/,
  surprised: /surprised|pops out|now a butterfly|gasps/,
  tired: /tired|all day|still up|ten floors|sleep|worn out|nods off|yawns/,
};
const STORY_QUESTIONS = getClassQuestions(GAME, 'K2', 'K3');
const QUESTIONS = [...getClassQuestions(GAME, 'N', 'K1'), ...STORY_QUESTIONS];

/** Returns the part of the English caption that is about `face`. */
function getClause({ prompt, scene }, face) {
  if (scene.faces.length === 1) {
    return prompt.en;
  }
  return prompt.en
    .split(/[.,!:]| and /)
    .filter(clause => clause.includes(face.label.en))
    .join();
}

function getOfferedFeelings({ choices }) {
  return [...new Set(choices.map(({ feeling }) => feeling))];
}

test('each face has one offered feeling that its caption shows, and that is accepted', () => {
  QUESTIONS.forEach(question => {
    const feelingsByFace = Object.fromEntries(
      question.scene.faces.map(face => [
        face.id,
        getOfferedFeelings(question)
          .filter(feeling => CUES[feeling].test(getClause(question, face)))
          .join(),
      ]),
    );
    const response = mapValues(feelingsByFace, feeling => ({
      eyes: feeling,
      mouth: feeling,
    }));

    expect([question.id, isCorrectResponse(question, response)]).toEqual([
      question.id,
      true,
    ]);
  });
});

test('each expected part is on the face already or in a tray', () => {
  QUESTIONS.forEach(({ scene, choices, answer }) =>
    scene.faces.forEach(({ id, givenParts }) =>
      Object.entries(answer.value[id]).forEach(([part, feeling]) => {
        const offeredFeelings = choices
          .filter(choice => choice.part === part)
          .map(choice => choice.feeling);
        expect([givenParts[part], ...offeredFeelings]).toContain(feeling);
      }),
    ),
  );
});

test.each([
  ['sad', 'angry'],
  ['scared', 'surprised'],
  ['happy', 'surprised'],
])(
  'a story about %s or %s never offers the other as wrong',
  (...similarFeelings) => {
    const ambiguous = STORY_QUESTIONS.filter(
      question =>
        Object.values(question.answer.value).some(({ eyes }) =>
          similarFeelings.includes(eyes),
        ) &&
        similarFeelings.every(feeling =>
          getOfferedFeelings(question).includes(feeling),
        ),
    );

    expect(ambiguous.map(({ id }) => id)).toEqual([]);
  },
);

test('the two children of a K3 story feel differently', () => {
  getClassQuestions(GAME, 'K3').forEach(({ answer }) => {
    const [first, second] = Object.values(answer.value);
    expect(first).not.toEqual(second);
  });
});
