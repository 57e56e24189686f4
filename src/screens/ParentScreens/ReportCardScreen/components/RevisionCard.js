import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { Caption } from '../../../../components/parent/Caption';
import { ParentCard } from '../../../../components/parent/ParentCard';
import { useIsTextCramped } from '../../../../components/parent/useIsTextCramped';
import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import { MAXIMUM_CONTENT_WIDTH } from '../../../../config/theme';
import { useLayout } from '../../../../hooks/useLayout';
import {
  selectMasteredCount,
  selectRevisionItems,
  selectRevisionItemsByType,
} from '../../../../state/selectors/reportSelectors';
import { ExpandableList } from './ExpandableList';
import { RevisionTile } from './RevisionTile';
import { WeakSkill } from './WeakSkill';

const TILE_TYPES = ['char', 'sound', 'word'];
// A tile with its gap, and the screen margins with the card's padding.
const TILE_PITCH = 66;
const HORIZONTAL_INSET = 54;
const INITIAL_SKILL_COUNT = 2;

function getTilesPerRow(windowWidth) {
  const width = Math.min(windowWidth, MAXIMUM_CONTENT_WIDTH);
  return Math.floor((width - HORIZONTAL_INSET) / TILE_PITCH);
}

const renderTile = item => <RevisionTile key={item.itemId} weakItem={item} />;
const renderSkill = item => <WeakSkill key={item.itemId} weakItem={item} />;

function RevisionSection({ type, ...listProps }) {
  const { t } = useTranslation();
  const items = useSelector(selectRevisionItemsByType)[type];
  return (
    items && (
      <View style={styles.section}>
        <Caption role="heading">{t(`report.revision.${type}`)}</Caption>
        <ExpandableList
          testID={`revision-${type}`}
          items={items}
          {...listProps}
        />
      </View>
    )
  );
}

function NothingToRevise({ nickname }) {
  const { t } = useTranslation();
  const masteredCount = useSelector(selectMasteredCount);
  const isTextCramped = useIsTextCramped();
  return (
    <ParentCard testID="revision" style={styles.nothing}>
      {!isTextCramped && <Illustration id="dino_cheer" size={72} />}
      <View style={styles.nothingTexts}>
        <AppText role="heading" isBold>
          {t('report.revision.nothing')}
        </AppText>
        <Caption>
          {masteredCount > 0
            ? t('report.revision.allMastered', { masteredCount })
            : t('report.revision.noMisses', { nickname })}
        </Caption>
      </View>
    </ParentCard>
  );
}

export function RevisionCard({ nickname }) {
  const { t } = useTranslation();
  const { width } = useLayout();
  const items = useSelector(selectRevisionItems);
  if (items.length === 0) {
    return <NothingToRevise nickname={nickname} />;
  }
  const hasTiles = items.some(({ itemType }) => TILE_TYPES.includes(itemType));
  return (
    <ParentCard
      testID="revision"
      title={t('report.revision.title')}
      caption={hasTiles && t('report.revision.caption')}
    >
      {TILE_TYPES.map(type => (
        <RevisionSection
          key={type}
          type={type}
          initialCount={getTilesPerRow(width)}
          renderItem={renderTile}
          style={styles.tiles}
        />
      ))}
      <RevisionSection
        type="skill"
        initialCount={INITIAL_SKILL_COUNT}
        renderItem={renderSkill}
      />
    </ParentCard>
  );
}

const styles = StyleSheet.create({
  section: { gap: 6 },
  tiles: { flexDirection: 'row', flexWrap: 'wrap' },
  nothing: { flexDirection: 'row', alignItems: 'center' },
  nothingTexts: { flex: 1, gap: 2 },
});
