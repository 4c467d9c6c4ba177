import { useCallback } from 'react';
import FailureMessage from '../components/FailureMessage';
import HeaderBar from '../components/HeaderBar';
import LoadingMessage from '../components/LoadingMessage';
import NoteEditor from '../components/NoteEditor';
import useApp from '../hooks/useApp';
import useLoaded from '../hooks/useLoaded';
import { openNote } from '../notes/openNote';

const EditorPage = ({ navigation, route }) => {
  const { id, isNew, found } = route.params;
  const { store } = useApp();
  const { value: note, failure } = useLoaded(
    useCallback(() => openNote(store, id, found), [found, id, store]),
  );

  if (note) return <NoteEditor key={note.id} note={note} isNew={isNew} />;

  return (
    <>
      <HeaderBar />
      {failure ? (
        <FailureMessage
          title="Can't read this note"
          text={`${failure}\nThe file has not been changed. You can export or delete it from the list.`}
          action="Back to notes"
          onAction={() => navigation.goBack()}
        />
      ) : (
        <LoadingMessage label="Opening the note" />
      )}
    </>
  );
};

export default EditorPage;
