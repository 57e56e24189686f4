import { StyleSheet, View } from 'react-native';
import { AppText, CHINESE_PATTERN } from '../shared/AppText';
import { RaisedButton } from '../shared/RaisedButton';

const BORDER_WIDTH = 6;
const TITLE_SIZE_RATIOS = { chinese: 0.125, latin: 0.105 };

/** A menu card that is all picture, over an optional `title`. `renderPicture(width)` draws it. */
export function ArtTile({ width, title, renderPicture, ...buttonProps }) {
  return (
    <RaisedButton
      label={title}
      radius={20}
      style={{ width }}
      faceStyle={styles.face}
      {...buttonProps}
    >
      <View style={styles.picture}>
        {renderPicture(width - 2 * BORDER_WIDTH)}
      </View>
      {title && (
        <View style={styles.title}>
          <AppText
            isBold
            size={
              width *
              TITLE_SIZE_RATIOS[
                CHINESE_PATTERN.test(title) ? 'chinese' : 'latin'
              ]
            }
            align="center"
          >
            {title}
          </AppText>
        </View>
      )}
    </RaisedButton>
  );
}

const styles = StyleSheet.create({
  face: { padding: BORDER_WIDTH },
  picture: { overflow: 'hidden', borderRadius: 14, pointerEvents: 'none' },
  title: { flexGrow: 1, justifyContent: 'center', paddingTop: 4 },
});
