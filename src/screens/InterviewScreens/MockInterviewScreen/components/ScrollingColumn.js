import { ScrollView, StyleSheet } from 'react-native';
import { MAXIMUM_CONTENT_WIDTH, SCREEN_MARGIN } from '../../../../config/theme';
import { useLayout } from '../../../../hooks/useLayout';

export function ScrollingColumn({ testID, children }) {
  const { insets } = useLayout();
  return (
    <ScrollView
      testID={testID}
      contentContainerStyle={[
        styles.column,
        { paddingBottom: insets.bottom + 24 },
      ]}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  column: {
    flexGrow: 1,
    width: '100%',
    maxWidth: MAXIMUM_CONTENT_WIDTH,
    alignSelf: 'center',
    justifyContent: 'center',
    gap: 14,
    padding: SCREEN_MARGIN,
  },
});
