import { View } from 'react-native';
import layouts from '../assets/keyboardLayouts';
import CardList from '../components/CardList';
import FoldCard from '../components/FoldCard';
import KeyHelpCard from '../components/KeyHelpCard';
import SectionCard from '../components/SectionCard';
import UiText from '../components/UiText';
import { CONTROLS, codePointsOf } from '../hebrew/marks';

const TIPS = [
  'Type a letter, then its vowel and trop. Backspace takes off one mark at a time.',
  'Hold a key for its other forms, slide to one, and lift.',
  'Hold the space bar to switch to another keyboard.',
  'Hold the comma for settings and this help.',
];

const KeyboardHelpPage = () => (
  <CardList>
    <SectionCard title="Typing">
      {TIPS.map((tip) => (
        <UiText key={tip} variant="small">
          {tip}
        </UiText>
      ))}
    </SectionCard>
    <SectionCard title="Layouts" text="Every key, and what holding it offers.">
      {layouts.map(({ id, name, rows }) => (
        <FoldCard key={id} label={name}>
          {rows.flat().map((definition) => (
            <KeyHelpCard key={definition.id} definition={definition} />
          ))}
        </FoldCard>
      ))}
    </SectionCard>
    <SectionCard
      title="Control characters"
      text="These are on the Format layouts, and draw nothing."
    >
      {CONTROLS.map(({ char, name, fullName }) => (
        <View accessible key={name}>
          <UiText variant="tag">
            {name} · {codePointsOf(char)}
          </UiText>
          <UiText variant="small">{fullName}</UiText>
        </View>
      ))}
    </SectionCard>
  </CardList>
);

export default KeyboardHelpPage;
