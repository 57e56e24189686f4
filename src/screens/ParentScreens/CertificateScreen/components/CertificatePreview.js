import { StyleSheet, View } from 'react-native';
import { AppText } from '../../../../components/shared/AppText';
import { Illustration } from '../../../../components/shared/Illustration';
import { getFrameStyle } from '../../../../components/stage/StageContext';
import { COLORS, SCREEN_MARGIN, SHADOW } from '../../../../config/theme';
import { useLayout } from '../../../../hooks/useLayout';
import { PAGE_VIEW_BOX } from '../../../../services/DocumentService/documentHtml';

const MAXIMUM_HEIGHT_SHARE = 0.56;

function Page({ layout: { frame, pictures, lines }, scale }) {
  const border = {
    borderColor: frame.color,
    borderWidth: frame.thickness * scale,
    borderRadius: frame.radius * scale,
  };
  return (
    <>
      {pictures.map(picture => (
        <Illustration
          key={picture.id}
          id={picture.id}
          style={getFrameStyle(picture, scale)}
        />
      ))}
      <View style={[getFrameStyle(frame, scale), border]} />
      {lines.map(({ text, y, size, color }) => (
        <View
          key={y}
          style={[
            getFrameStyle(
              {
                x: 0,
                y: y - size,
                width: PAGE_VIEW_BOX.width,
                height: 2 * size,
              },
              scale,
            ),
            styles.line,
          ]}
        >
          <AppText
            isBold
            size={size * scale}
            color={color}
            maxFontSizeMultiplier={1}
          >
            {text}
          </AppText>
        </View>
      ))}
    </>
  );
}

/** Draws a result of layOutCertificate as a sheet of paper. */
export function CertificatePreview({ layout }) {
  const { width, safeHeight } = useLayout();
  const scale = Math.min(
    (width - 2 * SCREEN_MARGIN) / PAGE_VIEW_BOX.width,
    (safeHeight * MAXIMUM_HEIGHT_SHARE) / PAGE_VIEW_BOX.height,
  );
  const size = {
    width: PAGE_VIEW_BOX.width * scale,
    height: PAGE_VIEW_BOX.height * scale,
  };
  return (
    <View
      accessible
      testID="certificate-preview"
      role="img"
      aria-label={layout.lines.map(({ text }) => text).join(', ')}
      style={[styles.paper, size]}
    >
      <Page layout={layout} scale={scale} />
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    ...SHADOW,
    alignSelf: 'center',
    borderRadius: 4,
    backgroundColor: COLORS.surface,
  },
  line: { alignItems: 'center', justifyContent: 'center' },
});
