import { colors } from '../theme';
import BaseButton from './BaseButton';
import Icon from './Icon';

/** An icon with no ground of its own, inside a bar. */
const FlatButton = ({ icon, disabled, ...props }) => (
  <BaseButton disabled={disabled} {...props}>
    <Icon name={icon} color={disabled ? colors.header : colors.primary} />
  </BaseButton>
);

export default FlatButton;
