import { useNavigation } from '@react-navigation/native';
import { Illustration } from '../../../components/shared/Illustration';
import { RaisedButton } from '../../../components/shared/RaisedButton';

/** A square picture button, `size` points wide, that opens `routeName`. */
export function ShortcutButton({
  illustration,
  routeName,
  size,
  ...buttonProps
}) {
  const navigation = useNavigation();
  return (
    <RaisedButton
      radius={size * 0.38}
      style={{ width: size }}
      onPress={() => navigation.navigate(routeName)}
      {...buttonProps}
    >
      <Illustration id={illustration} size={size * 0.82} />
    </RaisedButton>
  );
}
