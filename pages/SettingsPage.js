import app from '../app.json';
import licences from '../assets/fonts/licences.json';
import CardList from '../components/CardList';
import DirectionBar from '../components/DirectionBar';
import FoldCard from '../components/FoldCard';
import NotSavedMessage from '../components/NotSavedMessage';
import SectionCard from '../components/SectionCard';
import SizeBar from '../components/SizeBar';
import UiText from '../components/UiText';
import useApp from '../hooks/useApp';
import useSettingsForm from '../hooks/useSettingsForm';

const SettingsPage = () => {
  const { field, failure } = useSettingsForm(useApp().settings);

  return (
    <>
      <NotSavedMessage cause={failure} />
      <CardList>
        <SectionCard title="Editor size" text="New notes start at this size.">
          <SizeBar label="Default editor size" {...field('defaultViewSize')} />
        </SectionCard>
        <SectionCard title="Print size" text="The print preview starts at this size.">
          <SizeBar label="Default print size" {...field('defaultPrintSize')} />
        </SectionCard>
        <SectionCard
          title="Paragraph direction"
          text="For new notes. In Auto, each paragraph follows its first letter."
        >
          <DirectionBar label="Default direction" {...field('defaultDirection')} />
        </SectionCard>
        <SectionCard title={`Pintele ${app.expo.version}`} text="Font licences">
          {licences.map(({ font, licence, text }) => (
            <FoldCard key={font} label={font} detail={licence}>
              <UiText variant="small">{text}</UiText>
            </FoldCard>
          ))}
        </SectionCard>
      </CardList>
    </>
  );
};

export default SettingsPage;
