import { Image } from 'react-native';
import { ILLUSTRATION_LOADERS } from '../../assets/illustrationManifest';

/** Draws artwork/<id>.svg, `size` points square unless `width` and `height` are given. */
export function Illustration({
  id,
  size,
  width = size,
  height = size,
  resizeMode = 'contain',
  style,
  ...imageProps
}) {
  const loadAsset = ILLUSTRATION_LOADERS[id];
  if (!loadAsset) {
    throw new Error(`Unknown illustration id "${id}"`);
  }
  return (
    <Image
      // iOS decides at load time whether an image is tinted, so a change needs a new view.
      key={imageProps.tintColor ? 'tinted' : 'plain'}
      source={loadAsset()}
      resizeMode={resizeMode}
      fadeDuration={0}
      style={[{ width, height }, style]}
      {...imageProps}
    />
  );
}
