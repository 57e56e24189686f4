import Video from 'react-native-video';

// The browser build never handles the promise of play(), which rejects when a
// clip is cut short or when the page has not been touched yet.
const EXPECTED_PLAY_ERRORS = ['AbortError', 'NotAllowedError'];
window.addEventListener('unhandledrejection', event => {
  if (EXPECTED_PLAY_ERRORS.includes(event.reason?.name)) {
    event.preventDefault();
  }
});

/** Adapts to react-native-video's browser build, whose volume runs from 0 to 100. */
export function PreviewMedia({ volume, ...videoProps }) {
  return <Video volume={volume * 100} {...videoProps} />;
}
