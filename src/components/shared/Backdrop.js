import { StyleSheet } from 'react-native';
import { Illustration } from './Illustration';

/** Covers its parent with the illustration `id`. */
export function Backdrop({ id }) {
  return (
    <Illustration
      id={id}
      size="100%"
      resizeMode="cover"
      style={StyleSheet.absoluteFill}
    />
  );
}
