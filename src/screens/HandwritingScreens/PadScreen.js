import uniq from 'lodash/uniq';
import { useTranslation } from 'react-i18next';
import { BackButton } from '../../components/shared/BackButton';
import { ChildScreenLayout } from '../../components/shared/ChildScreenLayout';
import { DinoMessage } from '../../components/shared/DinoMessage';
import { TONES, TOUCH_TARGETS } from '../../config/theme';
import { findContentItem } from '../../content/catalog';
import { TRACING_SPEECH } from '../../content/characters/tracingSpeech';
import { useSpeechOnFocus } from '../../hooks/useAudio';
import { useContentStatus } from '../../hooks/useContentStatus';
import { useLayout } from '../../hooks/useLayout';
import { LockedScreen } from '../LockedScreen';
import { GlyphSequence } from './components/GlyphSequence';

function NothingToWrite() {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  useSpeechOnFocus(TRACING_SPEECH.nothingToWrite);
  return (
    <ChildScreenLayout backdrop="backdrop_meadow">
      <DinoMessage
        testID="nothing-to-write"
        pose="think"
        title={t('handwriting.empty.title')}
        message={t('handwriting.empty.message')}
      >
        <BackButton
          testID="leave-pad"
          size={TOUCH_TARGETS.child * uiScale}
          tone={TONES.accent}
        />
      </DinoMessage>
    </ChildScreenLayout>
  );
}

/**
 * Opens the set `contentId`, or an ad hoc set of `characters`. Of those, any that
 * the app does not teach, or whose own set is locked, is skipped.
 */
export function PadScreen({ system, contentId, characters }) {
  const getStatus = useContentStatus();
  const taughtGlyphs = contentId
    ? findContentItem(contentId).glyphs
    : uniq(characters).map(system.findGlyph).filter(Boolean);
  const glyphs = taughtGlyphs.filter(
    glyph => !getStatus(findContentItem(glyph.contentId)).lockReason,
  );

  if (taughtGlyphs.length === 0) {
    return <NothingToWrite />;
  }
  if (glyphs.length === 0) {
    return <LockedScreen lockReason="subscription" />;
  }
  return (
    <GlyphSequence
      key={glyphs.map(({ char }) => char).join('')}
      system={system}
      glyphs={glyphs}
    />
  );
}
