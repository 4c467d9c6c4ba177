import Ionicons from '@expo/vector-icons/Ionicons';
import { colors } from '../theme';

const Icon = ({ name, size = 22, color = colors.primary }) => (
  <Ionicons aria-hidden name={name} size={size} color={color} />
);

export default Icon;
