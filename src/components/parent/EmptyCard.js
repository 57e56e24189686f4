import { StyleSheet } from 'react-native';
import { FONT_SIZES } from '../../config/theme';
import { useLayout } from '../../hooks/useLayout';
import { AppText } from '../shared/AppText';
import { Illustration } from '../shared/Illustration';
import { Caption } from './Caption';
import { ParentCard } from './ParentCard';

/** Says why there is nothing to show yet. `children` may be a button that leads on. */
export function EmptyCard({
  illustration,
  title,
  message,
  children,
  ...cardProps
}) {
  const { uiScale } = useLayout();
  return (
    <ParentCard {...cardProps}>
      <Illustration
        id={illustration}
        size={128 * uiScale}
        style={styles.illustration}
      />
      <AppText
        role="heading"
        isBold
        size={FONT_SIZES.label * uiScale}
        align="center"
      >
        {title}
      </AppText>
      <Caption size={FONT_SIZES.caption * uiScale} align="center">
        {message}
      </Caption>
      {children}
    </ParentCard>
  );
}

const styles = StyleSheet.create({
  illustration: { alignSelf: 'center' },
});
