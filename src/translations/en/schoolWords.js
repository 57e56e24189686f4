export const schoolWords = {
  wordCount: '{{total}} of {{maximum}} words',
  list: {
    title: 'School words',
    field: 'This week’s words',
    fieldCaption:
      'Type or paste them in Chinese or English, with spaces, commas or new lines between.',
    placeholder: 'e.g. 蘋果, cat, ice cream',
    clear: 'Clear',
    tooMany:
      'That is {{total}} words, and a list holds {{maximum}}. Remove {{excess}} to save it. Your text is still here.',
    empty:
      'Add the words from the school handbook. They become flashcards, quizzes, writing practice and worksheets.',
    saved: 'Saved for {{nickname}}.',
    ready:
      'Saved for {{nickname}}. These words also come up in the daily plan.',
    writeFailed:
      'The list could not be stored. Free some space on this device, then try again in the Parent area before you close the app.',
    practise: 'Practise now',
    handwriting: 'Writing practice: {{characters}}',
    seePlans: 'See the plans',
    open: {
      title: 'Ready to practise',
      caption: 'Each word with a picture has a flashcard and a question.',
    },
    locked: {
      title: 'These need the subscription',
      caption: 'They stay on the list, and open as soon as you subscribe.',
    },
    unknown: {
      title: 'Not in Dino’s vocabulary',
      caption:
        'These stay on the list, without a flashcard or a question. Check the spelling, or put a space between words.',
    },
  },
  picker: {
    title: 'Pick from pictures',
    search: 'Search words',
    noResultsTitle: 'No word matches',
    noResults:
      'Try part of it, in Chinese or English. You can still type it into the list.',
    tooMany: 'The limit is {{maximum}}. Remove {{excess}}.',
    done: 'Done',
  },
  child: {
    moreWords: 'More words',
    emptyTitle: 'No words yet',
    emptyMessage: 'A grown-up can add this week’s words from school.',
  },
  worksheet: {
    title: 'Worksheets',
    caption: 'One A4 page at a time, to print or share',
    revisionCaption: 'A4 pages of the characters and words missed most often',
    page: 'Page {{page}}',
    name: 'Name',
    date: 'Date',
    busy: 'Making the page…',
    failed: 'The worksheet could not be made. Please try again.',
    locked: 'With the subscription you can also print: {{characters}}',
    unverified:
      'Left out, as Dino has no verified stroke order for them: {{characters}}',
    chinese: {
      heading: 'Chinese, with stroke order',
      overflow:
        'A page holds {{pageLength}} characters, so these take {{pageCount}} pages. Choose one.',
      print: 'Print Chinese',
      title: 'Chinese writing',
      instruction: 'Follow the strokes, trace, then write.',
    },
    english: {
      heading: 'English, on four lines',
      overflow:
        'A page holds {{pageLength}} words, so these take {{pageCount}} pages. Choose one.',
      print: 'Print English',
      title: 'English writing',
      instruction: 'Say the word, trace it, then write.',
    },
  },
};
