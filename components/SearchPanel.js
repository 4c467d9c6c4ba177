import { useState } from 'react';
import useSearch from '../hooks/useSearch';
import useSystemBack from '../hooks/useSystemBack';
import { counted } from '../notes/wording';
import FlatButton from './FlatButton';
import NoteList from './NoteList';
import SearchBar from './SearchBar';
import StateMessage from './StateMessage';

const HOW = 'Bare letters find pointed text. Any mark that you type must be there.';

const SearchPanel = ({ records, onClose, ...handlers }) => {
  const [query, setQuery] = useState('');
  const { hits, isDone } = useSearch(query, records);
  useSystemBack(onClose);

  return (
    <>
      <SearchBar label="Search text" placeholder="Search" value={query} onChangeText={setQuery}>
        <FlatButton label="Close search" icon="close" onPress={onClose} />
      </SearchBar>
      {!query || (isDone && hits.length === 0) ? (
        <StateMessage title={query ? 'Nothing found' : 'Search every note'} text={HOW} />
      ) : (
        <NoteList
          rows={hits}
          count={`${counted(hits.length, 'note')} found`}
          remark={isDone ? 'Newest first' : 'Searching…'}
          {...handlers}
        />
      )}
    </>
  );
};

export default SearchPanel;
