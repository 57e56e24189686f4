import { StyleSheet } from 'react-native';
import { FONT_SIZES } from '../../config/theme';
import { AppText } from '../shared/AppText';
import { Illustration } from '../shared/Illustration';
import { Caption } from './Caption';
import { ParentCard } from './ParentCard';

/** Says why there is nothing to show yet. `children` may be a button that leads on. */
export function EmptyCard({ illustration, title, message, testID, children }) {
  return (
    <ParentCard testID={testID}>
      <Illustration id={illustration} size={120} style={styles.illustration} />
      <AppText role="heading" isBold size={FONT_SIZES.label} align="center">
        {title}
      </AppText>
      <Caption align="center">{message}</Caption>
      {children}
    </ParentCard>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
});
