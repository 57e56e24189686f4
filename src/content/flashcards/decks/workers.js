export const WORKERS_DECK = {
  id: 'workers',
  title: { zhHant: '各行各業', en: 'People at Work' },
  illustration: 'firefighter',
  rows: [
    ['doctor', '醫生幫我檢查身體。', 'The doctor gives me a check-up.'],
    ['nurse', '護士細心照顧病人。', 'The nurse looks after the patients.'],
    [
      'firefighter',
      '消防員救了小貓。',
      'The firefighter has rescued the kitten.',
    ],
    [
      'police_officer',
      '迷路可以找警察。',
      'Find a police officer if you are lost.',
    ],
    ['teacher', '老師教我們認字。', 'The teacher helps us learn to read.'],
    ['chef', '廚師在炒菜。', 'The chef is cooking vegetables.'],
    ['postman', '郵差送來一封信。', 'The postman brings a letter.'],
    ['driver', '下車時，我向司機道謝。', 'I thank the driver when I get off.'],
    ['farmer', '農夫在田裏工作。', 'The farmer works in the field.'],
    ['builder', '建築工人戴着安全帽。', 'The builder wears a hard hat.'],
    ['cleaner', '清潔工人打掃街道。', 'The cleaner sweeps the street.'],
    ['hairdresser', '理髮師幫我剪頭髮。', 'The hairdresser cuts my hair.'],
    ['dentist', '牙醫説我沒有蛀牙。', 'The dentist says I have no bad teeth.'],
  ],
};
