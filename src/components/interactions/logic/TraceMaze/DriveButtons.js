import { useTranslation } from 'react-i18next';
import { listOpenDirections } from '../../../../domain/maze';
import { useLocalizedText } from '../../../../hooks/useLocalizedText';
import { getCellFrame, getNeighbor } from '../../../../utils/gridCells';
import { getButtonAccessibilityProps } from '../../../shared/accessibilityProps';
import { StageView } from '../../../stage/StageView';

/**
 * For screen readers, an invisible button on each cell of `area` that a road
 * joins to `cell`. Its label names the direction and any of `stops` there.
 */
export function DriveButtons({ maze, area, cell, stops, onDrive }) {
  const { t } = useTranslation();
  const { getText } = useLocalizedText();
  return listOpenDirections(maze, cell).map(direction => {
    const targetCell = getNeighbor(maze, cell, direction);
    const stop = stops.find(other => other.cell === targetCell);
    const move = t(`logicGames.drive.${direction}`);
    const label = stop
      ? t('logicGames.driveToStop', { move, stop: getText(stop.label) })
      : move;
    return (
      <StageView
        key={direction}
        {...getButtonAccessibilityProps(label, () => onDrive(targetCell))}
        testID={`drive-${direction}`}
        frame={getCellFrame(maze, area, targetCell)}
      />
    );
  });
}
