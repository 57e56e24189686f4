import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { getStrokeProps } from '../../../../components/art/MarkLayer';
import { ToolButton } from '../../../../components/art/ToolButton';
import { Illustration } from '../../../../components/shared/Illustration';
import { COLORS } from '../../../../config/theme';
import {
  BRUSHES,
  ERASER,
  STAMP_TOOL,
} from '../../../../content/playZone/crayons';

const SQUIGGLE = 'M45 135C55 20 100 40 100 100S145 180 155 65';

/** The brushes, each as a line of its width in `colorId`, then the eraser and the stamps. */
export const ToolRow = memo(function Tools({
  selectedTool,
  colorId,
  cellSize,
  onSelect,
}) {
  const pictureSize = cellSize * 0.76;
  const renderTool = (tool, picture) => (
    <ToolButton
      key={tool.id}
      tool={tool}
      size={cellSize}
      isSelected={tool === selectedTool}
      onSelect={onSelect}
    >
      {picture}
    </ToolButton>
  );
  return (
    <View style={styles.row}>
      {BRUSHES.map(brush =>
        renderTool(
          brush,
          <Svg width={pictureSize} height={pictureSize} viewBox="0 0 200 200">
            <Path
              d={SQUIGGLE}
              {...getStrokeProps({ colorId, width: brush.width })}
            />
          </Svg>,
        ),
      )}
      {renderTool(ERASER, <Illustration id="rubber" size={pictureSize} />)}
      {renderTool(
        STAMP_TOOL,
        <Illustration id="icon_stamp" size={pictureSize} />,
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: COLORS.surfaceBorder,
  },
});
