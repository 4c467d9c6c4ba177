import { useNavigation } from '@react-navigation/native';
import PillButton from './PillButton';

const BackButton = () => {
  const navigation = useNavigation();
  return <PillButton label="Back" icon="arrow-back" onPress={() => navigation.goBack()} />;
};

export default BackButton;
