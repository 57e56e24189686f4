import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { AppText } from '../../../components/shared/AppText';
import { Illustration } from '../../../components/shared/Illustration';
import { DraggablePiece } from '../../../components/stage/DraggablePiece';
import { StageButton } from '../../../components/stage/StageButton';
import { useStage } from '../../../components/stage/StageContext';
import { StageView } from '../../../components/stage/StageView';
import { COLORS, PALETTE, RADII } from '../../../config/theme';
import { countEarnedCopies, countSpareCopies } from '../../../domain/stickers';
import { useLocalizedText } from '../../../hooks/useLocalizedText';
import { selectAlbum } from '../../../state/stickersSlice';
import { SHEET_FRAME, SLOT_FRAMES } from '../layout';

function SpareCount({ count }) {
  const { scale } = useStage();
  return (
    <View style={[styles.count, { minWidth: 19 * scale }]}>
      <AppText isBold size={15 * scale} color={COLORS.textInverse}>
        {count}
      </AppText>
    </View>
  );
}

/** A spare sticker; a faded one once every copy is placed; a silhouette until it is earned. */
function StickerSlot({ sticker, frame, board }) {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  const album = useSelector(selectAlbum);
  const earnedCount = countEarnedCopies(album, sticker.id);
  const spareCount = countSpareCopies(album, sticker.id);
  const name = getText(sticker.label);
  const piece = { stickerId: sticker.id };
  const pressSlot = () =>
    board.pressSlot(sticker.id, { earnedCount, spareCount });

  if (spareCount > 0) {
    return (
      // The key leaves the next copy in its slot instead of gliding back from the scene.
      <DraggablePiece
        key={spareCount}
        testID={`spare-sticker-${sticker.id}`}
        label={name}
        frame={frame}
        isSelected={board.isSelected(piece)}
        onPress={pressSlot}
        onDrop={point => board.dropPiece(piece, point)}
      >
        <Illustration id={sticker.illustration} size="96%" />
        {spareCount > 1 && <SpareCount count={spareCount} />}
      </DraggablePiece>
    );
  }

  const isEarned = earnedCount > 0;
  return (
    <StageButton
      testID={`sticker-slot-${sticker.id}`}
      label={isEarned ? t('stickers.placed', { name }) : t('stickers.unearned')}
      frame={frame}
      onPress={pressSlot}
    >
      <Illustration
        id={sticker.borderlessIllustration}
        size="80%"
        tintColor={isEarned ? undefined : PALETTE.violet500}
        style={styles.faded}
      />
    </StageButton>
  );
}

/** The sheet of `stickers`. It lights up while a tap on it would take a sticker back. */
export function StickerSheet({ stickers, board }) {
  const { scale } = useStage();
  return (
    <>
      <StageView
        frame={SHEET_FRAME}
        style={[
          styles.sheet,
          { borderRadius: 20 * scale },
          board.isPlacementSelected && styles.activeSheet,
        ]}
      />
      {stickers.map((sticker, index) => (
        <StickerSlot
          key={sticker.id}
          sticker={sticker}
          frame={SLOT_FRAMES[index]}
          board={board}
        />
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  sheet: { backgroundColor: PALETTE.violet200 },
  activeSheet: {
    borderWidth: 3,
    borderStyle: 'dashed',
    borderColor: COLORS.colorAccentDark,
    backgroundColor: PALETTE.yellow200,
  },
  faded: { opacity: 0.3 },
  count: {
    position: 'absolute',
    right: 2,
    bottom: 2,
    alignItems: 'center',
    paddingHorizontal: 4,
    borderRadius: RADII.pill,
    backgroundColor: COLORS.colorPrimary,
  },
});
