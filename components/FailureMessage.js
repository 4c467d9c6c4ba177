import ActionButton from './ActionButton';
import IconBadge from './IconBadge';
import StateMessage from './StateMessage';

const FailureMessage = ({ title, text, action = 'Try again', onAction }) => (
  <StateMessage picture={<IconBadge icon="warning" tone="danger" />} title={title} text={text}>
    <ActionButton label={action} onPress={onAction} />
  </StateMessage>
);

export default FailureMessage;
