import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../components/shared/AppText';
import { Illustration } from '../../../components/shared/Illustration';
import { RaisedButton } from '../../../components/shared/RaisedButton';
import { COLORS, RADII, SHADOW, TONES } from '../../../config/theme';
import { CHAPTER_1_ROOMS } from '../../../content/chapters';
import { useLayout } from '../../../hooks/useLayout';
import { useLocalizedText } from '../../../hooks/useLocalizedText';

export const DOCK_OVERLAP = RADII.childCard;
const ROOM_TONES = [TONES.violet, TONES.orange];

/** The doors to the Practice Room and the Interview Class. */
export const RoomDock = memo(() => {
  const navigation = useNavigation();
  const { getText, getSubtitle } = useLocalizedText();
  const { insets, uiScale, isCompact } = useLayout();
  const scale = isCompact ? 0.82 : uiScale;
  return (
    <View style={[styles.dock, { paddingBottom: Math.max(insets.bottom, 10) }]}>
      {CHAPTER_1_ROOMS.map((room, index) => (
        <RaisedButton
          key={room.routeName}
          testID={`room-${room.routeName}`}
          label={getText(room.title)}
          tone={ROOM_TONES[index]}
          radius={24 * scale}
          style={[styles.room, { height: 86 * scale }]}
          faceStyle={styles.roomFace}
          onPress={() => navigation.navigate(room.routeName)}
        >
          <Illustration id={room.illustration} size={62 * scale} />
          <View>
            <AppText isBold size={19 * scale}>
              {getText(room.title)}
            </AppText>
            <AppText size={15 * scale}>{getSubtitle(room.title)}</AppText>
          </View>
        </RaisedButton>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  dock: {
    ...SHADOW,
    flexDirection: 'row',
    justifyContent: 'center',
    gap: 12,
    marginTop: -DOCK_OVERLAP,
    padding: 12,
    borderTopLeftRadius: RADII.childCard,
    borderTopRightRadius: RADII.childCard,
    backgroundColor: COLORS.background,
  },
  room: { flex: 1, maxWidth: 320 },
  roomFace: { flexDirection: 'row', gap: 4 },
});
