import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'react-native';

/** Turns the status bar's text white while a screen with a dark top is in view. */
export function LightStatusBar() {
  return useIsFocused() ? <StatusBar barStyle="light-content" /> : null;
}
