import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ArtTile } from '../../../../components/art/ArtTile';
import { Illustration } from '../../../../components/shared/Illustration';
import { PALETTE, RADII, SHADOW } from '../../../../config/theme';
import { useLayout } from '../../../../hooks/useLayout';
import { Thumbnail } from './Thumbnail';

export function GalleryTile({ drawingId, width, hasDiscardBadge, onPress }) {
  const { t } = useTranslation();
  const { uiScale } = useLayout();
  return (
    <ArtTile
      testID={`drawing-${drawingId}`}
      label={t('artToys.picture', { number: drawingId })}
      width={width}
      renderPicture={pictureWidth => (
        <Thumbnail drawingId={drawingId} width={pictureWidth} />
      )}
      overlay={
        hasDiscardBadge && (
          <View style={styles.badge}>
            <Illustration id="icon_delete" size={30 * uiScale} />
          </View>
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  badge: {
    ...SHADOW,
    position: 'absolute',
    top: -8,
    right: -8,
    padding: 7,
    borderRadius: RADII.pill,
    backgroundColor: PALETTE.yellow200,
    pointerEvents: 'none',
  },
});
