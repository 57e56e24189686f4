import { ChildScreenLayout } from '../../components/shared/ChildScreenLayout';
import { CHAPTERS } from '../../content/chapters';
import { useLocalizedText } from '../../hooks/useLocalizedText';

export function Chapter3Screen() {
  const { getText } = useLocalizedText();
  return (
    <ChildScreenLayout
      testID="chapter-3"
      backdrop="backdrop_seaside"
      title={getText(CHAPTERS[3].title)}
    />
  );
}
