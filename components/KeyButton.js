import { StyleSheet } from 'react-native';
import { colors, radii } from '../theme';
import BaseButton from './BaseButton';

const SECOND = [{ name: 'longpress', label: 'Add as a second mark' }];

const KeyButton = ({ isOn, isPaper, onSecond, ...props }) => (
  <BaseButton
    isOn={isOn}
    onLongPress={onSecond}
    accessibilityActions={onSecond && SECOND}
    onAccessibilityAction={onSecond}
    style={[styles.key, isPaper && styles.paper, isOn && styles.on]}
    {...props}
  />
);

const styles = StyleSheet.create({
  key: {
    flex: 1,
    minWidth: 0,
    minHeight: 0,
    borderRadius: radii.pill,
    backgroundColor: colors.tile,
  },
  paper: { backgroundColor: colors.paper },
  on: { backgroundColor: colors.primary },
});

export default KeyButton;
