export const handwriting = {
  pad: 'Writing pad: trace the stroke from the green dot',
  strokesWritten: 'Strokes written: {{written}} of {{total}}',
  glyphsWritten: '{{written}} of {{total}} written',
  choose: 'Choose what to write',
  chooseTitle: 'What shall we write?',
  demonstrate: 'Show me how',
  restart: 'Write it again',
  setComplete: 'You wrote them all!',
  empty: {
    title: 'Nothing to write here',
    message:
      'The pad teaches only characters checked against Hong Kong stroke order, and these are not among them.',
  },
};
