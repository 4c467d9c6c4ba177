import { useState } from 'react';
import { View } from 'react-native';
import ActionButton from '../components/ActionButton';
import BannerMessage from '../components/BannerMessage';
import CardList from '../components/CardList';
import Icon from '../components/Icon';
import MenuButton from '../components/MenuButton';
import NoteField from '../components/NoteField';
import SectionCard from '../components/SectionCard';
import useApp from '../hooks/useApp';
import useAttempt from '../hooks/useAttempt';
import useKeyboardStatus from '../hooks/useKeyboardStatus';
import { colors } from '../theme';

const StepCard = ({ number, title, isDone, ...props }) => (
  <SectionCard
    title={`${number}. ${title}`}
    badge={
      <View accessible role="img" aria-label={`Step ${number} ${isDone ? 'done' : 'to do'}`}>
        <Icon
          name={isDone ? 'checkmark-circle' : 'ellipse-outline'}
          size={28}
          color={colors.accent}
        />
      </View>
    }
    {...props}
  />
);

const KeyboardSetupPage = ({ navigation }) => {
  const { keyboard } = useApp();
  const { enabled, selected } = useKeyboardStatus();
  const { run, failure } = useAttempt();
  const [trial, setTrial] = useState('');

  return (
    <CardList>
      {failure && <BannerMessage text={`The system did not respond – ${failure}`} />}
      <StepCard
        number={1}
        title="Turn it on"
        text="Switch Pintele on in the list. Android warns about every keyboard; this one keeps nothing that you type and has no internet access."
        isDone={enabled}
      >
        <ActionButton
          label="Open input settings"
          tone={enabled ? 'quiet' : 'primary'}
          onPress={() => run(keyboard.openInputSettings)}
        />
      </StepCard>
      <StepCard
        number={2}
        title="Choose it"
        text="Pick Pintele as your keyboard. To switch to another, hold its space bar."
        isDone={selected}
      >
        <ActionButton
          label="Choose keyboard"
          tone={selected ? 'quiet' : 'primary'}
          disabled={!enabled}
          onPress={() => run(keyboard.showPicker)}
        />
      </StepCard>
      <StepCard number={3} title="Try it" isDone={selected && trial !== ''}>
        <NoteField
          label="Test field"
          placeholder="Type here"
          size={26}
          value={trial}
          onChangeText={setTrial}
          isBoxed
        />
      </StepCard>
      <MenuButton
        label="Keyboard settings"
        icon="settings"
        onPress={() => navigation.navigate('KeyboardSettings')}
      />
      <MenuButton
        label="Keyboard help"
        icon="help-circle"
        onPress={() => navigation.navigate('KeyboardHelp')}
      />
    </CardList>
  );
};

export default KeyboardSetupPage;
