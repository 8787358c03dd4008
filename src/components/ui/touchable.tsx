import { TouchableOpacity, type TouchableOpacityProps } from 'react-native';

/** The base of every control: a button role by default, and a fade while pressed. */
export function Touchable(props: TouchableOpacityProps) {
  return <TouchableOpacity role="button" activeOpacity={0.6} {...props} />;
}
