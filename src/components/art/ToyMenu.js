import { useLocalizedText } from '../../hooks/useLocalizedText';
import { ChildScreenLayout } from '../shared/ChildScreenLayout';

/** The scrolling screen on which one of the pictures of `toy` is picked. */
export function ToyMenu({ toy, ...layoutProps }) {
  const { getText, getSubtitle } = useLocalizedText();
  return (
    <ChildScreenLayout
      testID={`menu-${toy.id}`}
      isScrollable
      backdrop={toy.backdrop}
      title={getText(toy.title)}
      subtitle={getSubtitle(toy.title)}
      {...layoutProps}
    />
  );
}
