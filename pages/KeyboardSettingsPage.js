import CardList from '../components/CardList';
import CheckButton from '../components/CheckButton';
import ChoiceBar from '../components/ChoiceBar';
import NotSavedMessage from '../components/NotSavedMessage';
import SectionCard from '../components/SectionCard';
import useApp from '../hooks/useApp';
import useSettingsForm from '../hooks/useSettingsForm';

const THEMES = { light: 'Light', dark: 'Dark', hc: 'High contrast' };
const HEIGHTS = { s: 'Small', m: 'Medium', l: 'Large' };
const LANGUAGES = { he: 'Hebrew', yi: 'Yiddish' };

const KeyboardSettingsPage = () => {
  const { field, failure } = useSettingsForm(useApp().keyboardSettings);
  const { value: languages, onChange: setLanguages } = field('languages');

  const handleLanguage = (language) => (isOn) =>
    setLanguages(
      Object.keys(LANGUAGES).filter((other) =>
        other === language ? isOn : languages.includes(other),
      ),
    );

  return (
    <>
      <NotSavedMessage cause={failure} />
      <CardList>
        <SectionCard title="Theme">
          <ChoiceBar label="Theme" choices={THEMES} {...field('theme')} />
        </SectionCard>
        <SectionCard title="Key height">
          <ChoiceBar label="Key height" choices={HEIGHTS} {...field('keyHeight')} />
        </SectionCard>
        <SectionCard title="On each key" text="Password fields get no sound and no preview.">
          <CheckButton label="Sound" {...field('sound')} />
          <CheckButton label="Vibration" {...field('vibrate')} />
          <CheckButton label="Popup preview" {...field('popupPreview')} />
        </SectionCard>
        <SectionCard title="Languages" text="At least one stays on.">
          {Object.entries(LANGUAGES).map(([language, name]) => (
            <CheckButton
              key={language}
              label={name}
              value={languages.includes(language)}
              disabled={languages.every((other) => other === language)}
              onChange={handleLanguage(language)}
            />
          ))}
        </SectionCard>
      </CardList>
    </>
  );
};

export default KeyboardSettingsPage;
