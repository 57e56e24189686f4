import Video from 'react-native-video';
import { getAssetByID } from 'react-native-web/dist/modules/AssetRegistry';

// The browser build never handles the promise of play(), which rejects when a
// clip is cut short or when the page has not been touched yet.
const EXPECTED_PLAY_ERRORS = ['AbortError', 'NotAllowedError'];
window.addEventListener('unhandledrejection', event => {
  if (EXPECTED_PLAY_ERRORS.includes(event.reason?.name)) {
    event.preventDefault();
  }
});

/** Adapts to react-native-video's browser build, which needs a URL and a volume from 0 to 100. */
export function PreviewMedia({ source, volume, ...videoProps }) {
  const { httpServerLocation, name, type } = getAssetByID(source.uri);
  return (
    <Video
      source={{ uri: `${httpServerLocation}/${name}.${type}` }}
      volume={volume * 100}
      {...videoProps}
    />
  );
}
