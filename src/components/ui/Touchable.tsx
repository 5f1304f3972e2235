import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { OPACITIES } from '../../theme/dimensions';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button role and pressed feedback. */
export function Touchable({ style, role = 'button', ...props }: TouchableProps) {
  return (
    <Pressable
      role={role}
      style={({ pressed }) => [style, pressed && { opacity: OPACITIES.pressed }]}
      {...props}
    />
  );
}
