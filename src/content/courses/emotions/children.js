/** The children of Face Studio and Puppet Friends. */
export const CHILDREN = {
  mei: { zhHant: '美美', en: 'Mei' },
  ming: { zhHant: '明明', en: 'Ming' },
  ching: { zhHant: '晴晴', en: 'Ching' },
  lok: { zhHant: '樂樂', en: 'Lok' },
};
