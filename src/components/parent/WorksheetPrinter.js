import chunk from 'lodash/chunk';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { TONES } from '../../config/theme';
import { useLocalizedText } from '../../hooks/useLocalizedText';
import { usePdfSharing } from '../../hooks/usePdfSharing';
import {
  CHARACTERS_PER_PAGE,
  formatCharacterRows,
} from '../../services/DocumentService/worksheets/characterRows';
import {
  WORDS_PER_PAGE,
  formatEnglishRows,
} from '../../services/DocumentService/worksheets/englishRows';
import { formatWorksheet } from '../../services/DocumentService/worksheets/worksheetPage';
import { AppText } from '../shared/AppText';
import { PillButton } from '../shared/PillButton';
import { Caption } from './Caption';
import { Notice } from './Notice';
import { OptionPicker } from './OptionPicker';

const LAYOUTS = {
  chinese: {
    pageLength: CHARACTERS_PER_PAGE,
    formatRows: formatCharacterRows,
    describeItems: characters => characters.join(' '),
  },
  english: {
    pageLength: WORDS_PER_PAGE,
    formatRows: formatEnglishRows,
    describeItems: words => words.map(({ text }) => text).join(', '),
  },
};

/** Prints one page of the `subject` worksheet. If `items` need more, the parent chooses which. */
export function WorksheetPrinter({ subject, items }) {
  const { t } = useTranslation();
  const { language } = useLocalizedText();
  const { sharePdf, status } = usePdfSharing();
  const [selectedIndex, setSelectedIndex] = useState(0);
  const { pageLength, formatRows, describeItems } = LAYOUTS[subject];
  const pages = chunk(items, pageLength);
  const pageIndex = Math.min(selectedIndex, pages.length - 1);
  const getLabel = (key, values) => t(`schoolWords.worksheet.${key}`, values);

  const printPage = () =>
    sharePdf({
      fileName: `dino-steps-${subject}-worksheet-${pageIndex + 1}`,
      html: formatWorksheet({
        rows: formatRows(pages[pageIndex]),
        language,
        labels: {
          title: getLabel(`${subject}.title`),
          instruction: getLabel(`${subject}.instruction`),
          name: getLabel('name'),
          date: getLabel('date'),
          footer: t('common.appName'),
        },
      }),
    });

  return (
    <View style={styles.printer}>
      <AppText isBold>{getLabel(`${subject}.heading`)}</AppText>
      {pages.length > 1 && (
        <>
          <Caption>
            {getLabel(`${subject}.overflow`, {
              pageLength,
              pageCount: pages.length,
            })}
          </Caption>
          <OptionPicker
            testIDPrefix={`worksheet-${subject}-page`}
            options={pages.map((page, index) => ({
              value: index,
              label: getLabel('page', { page: index + 1 }),
            }))}
            value={pageIndex}
            onChange={setSelectedIndex}
          />
        </>
      )}
      <AppText testID={`worksheet-${subject}-contents`}>
        {describeItems(pages[pageIndex])}
      </AppText>
      {status === 'failed' && (
        <Notice testID="worksheet-failed" message={getLabel('failed')} />
      )}
      <PillButton
        testID={`print-${subject}-worksheet`}
        icon="icon_print"
        label={getLabel(status === 'busy' ? 'busy' : `${subject}.print`)}
        tone={TONES.surface}
        isDisabled={status === 'busy'}
        onPress={printPage}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  printer: { gap: 8 },
});
