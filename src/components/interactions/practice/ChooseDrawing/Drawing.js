import { StyleSheet, View } from 'react-native';
import { FONTS } from '../../../../config/fonts';
import { COLORS, PALETTE } from '../../../../config/theme';
import { AppText } from '../../../shared/AppText';
import { Illustration } from '../../../shared/Illustration';
import { ChoiceFace } from '../../../stage/ChoiceFace';
import { getFrameStyle } from '../../../stage/StageContext';
import { ClockFace } from '../../timeAndMoney/ClockFace';

const PANEL_COLORS = {
  plain: COLORS.primarySurface,
  blue: PALETTE.blue200,
  green: PALETTE.green200,
  pink: PALETTE.pink200,
  yellow: PALETTE.yellow200,
};
const CROSSED_OUT_OPACITY = 0.7;
const JYUTPING_FONT_RATIO = 0.8;

const getCornerRadius = (width, height) => Math.min(width, height, 90) * 0.18;

function ImageDrawing({ drawing, width, height }) {
  const { illustration, isMirrored, isUpsideDown, isSilhouette, isCrossedOut } =
    drawing;
  const effectStyle = {
    opacity: isCrossedOut ? CROSSED_OUT_OPACITY : 1,
    transform: [
      { scaleX: isMirrored ? -1 : 1 },
      { scaleY: isUpsideDown ? -1 : 1 },
    ],
  };
  return (
    <>
      <Illustration
        id={illustration}
        width={width}
        height={height}
        tintColor={isSilhouette ? COLORS.textPrimary : undefined}
        style={effectStyle}
      />
      {isCrossedOut && (
        <Illustration
          id="cross_out"
          width={width}
          height={height}
          style={styles.overlay}
        />
      )}
    </>
  );
}

function TextDrawing({ drawing, width, height }) {
  return <ChoiceFace choice={drawing} width={width} height={height} />;
}

function JyutpingDrawing({ drawing, height }) {
  return (
    <AppText
      fontFamily={FONTS.taughtLatin}
      color={COLORS.colorPrimary}
      size={height * JYUTPING_FONT_RATIO}
    >
      {drawing.jyutping}
    </AppText>
  );
}

function PanelDrawing({ drawing, width, height }) {
  const backgroundColor = PANEL_COLORS[drawing.tone];
  return (
    <View
      style={{
        width,
        height,
        backgroundColor,
        borderRadius: getCornerRadius(width, height),
      }}
    />
  );
}

function GapDrawing({ width, height, filling }) {
  if (filling) {
    return <Drawing drawing={filling} width={width} height={height} />;
  }
  return (
    <View
      testID="gap"
      style={[
        styles.centered,
        styles.gap,
        { width, height, borderRadius: getCornerRadius(width, height) },
      ]}
    >
      <AppText
        isBold
        size={Math.min(width, height) * 0.55}
        color={COLORS.colorPrimary}
      >
        ?
      </AppText>
    </View>
  );
}

/** One quarter of an illustration. */
function CropDrawing({ drawing, width, height }) {
  const size = Math.min(width, height);
  const offset = { left: -drawing.column * size, top: -drawing.row * size };
  return (
    <View style={[styles.crop, { width: size, height: size }]}>
      <Illustration
        id={drawing.illustration}
        size={2 * size}
        style={[styles.overlay, offset]}
      />
    </View>
  );
}

function ClockDrawing({ drawing, width, height }) {
  return <ClockFace time={drawing.time} size={Math.min(width, height)} />;
}

function GroupDrawing({ drawing, width, height, filling }) {
  const scale = Math.min(width / drawing.width, height / drawing.height);
  return (
    <View
      style={{ width: drawing.width * scale, height: drawing.height * scale }}
    >
      {drawing.parts.map((part, index) => (
        <View
          key={index}
          style={[styles.centered, getFrameStyle(part.frame, scale)]}
        >
          <Drawing
            drawing={part}
            width={part.frame.width * scale}
            height={part.frame.height * scale}
            filling={filling}
          />
        </View>
      ))}
    </View>
  );
}

const COMPONENTS_BY_TYPE = {
  image: ImageDrawing,
  text: TextDrawing,
  jyutping: JyutpingDrawing,
  panel: PanelDrawing,
  gap: GapDrawing,
  crop: CropDrawing,
  clock: ClockDrawing,
  group: GroupDrawing,
};

/**
 * Renders a drawing of src/content/practice/drawings.js within `width` by
 * `height` points. The drawing `filling`, if given, replaces its gap.
 */
export function Drawing(props) {
  const Component = COMPONENTS_BY_TYPE[props.drawing.type];
  return <Component {...props} />;
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
  overlay: { position: 'absolute' },
  gap: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: COLORS.colorAccentDark,
    backgroundColor: PALETTE.yellow200,
  },
  crop: { overflow: 'hidden', backgroundColor: COLORS.primarySurface },
});
