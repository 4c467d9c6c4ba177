import ChoiceBar from './ChoiceBar';

const CHOICES = { auto: 'Auto', rtl: 'RTL', ltr: 'LTR' };

const DirectionBar = (props) => <ChoiceBar choices={CHOICES} {...props} />;

export default DirectionBar;
