import { StyleSheet, Text } from 'react-native';
import { FONTS, KAI_HONG_KONG_CHARACTERS } from '../../config/fonts';
import { AppText } from './AppText';

/** Taught Chinese, each character in the Kai face that has its Hong Kong form. */
export function KaiText({ children, ...textProps }) {
  return (
    <AppText fontFamily={FONTS.kai} {...textProps}>
      {Array.from(children, (character, index) =>
        KAI_HONG_KONG_CHARACTERS.includes(character) ? (
          <Text key={index} style={styles.hongKongForm}>
            {character}
          </Text>
        ) : (
          character
        ),
      )}
    </AppText>
  );
}

const styles = StyleSheet.create({
  hongKongForm: { fontFamily: FONTS.kaiHongKong },
});
