import { encodeNote } from '../notes/fileFormat';
import { fileNameFor } from '../notes/fileNames';
import { NOTES, pathIn } from '../notes/folders';
import { colors } from '../theme';
import samples from './samples.json';

/** The dev entry's own controls, where a phone has its status bar. */
const DevBar = ({ files }) => {
  const handleSamples = async () => {
    for (const sample of samples) {
      const path = pathIn(NOTES, fileNameFor(sample.title));
      if (!(await files.stat(path))) await files.write(path, encodeNote(sample));
    }
    window.location.reload();
  };

  return (
    <aside aria-label="Development tools" style={styles.bar}>
      <button onClick={handleSamples} style={styles.control}>
        Load samples
      </button>
      <label style={styles.control}>
        <input
          type="checkbox"
          autoComplete="off"
          onChange={({ target }) => files.setFull(target.checked)}
        />
        Full disk
      </label>
    </aside>
  );
};

const styles = {
  bar: {
    display: 'flex',
    flex: '0 0 24px',
    justifyContent: 'space-between',
    background: colors.header,
  },
  control: {
    display: 'flex',
    alignItems: 'center',
    padding: '0 15px',
    border: 0,
    background: 'none',
    color: colors.ink,
    font: '12px sans-serif',
    cursor: 'pointer',
  },
};

export default DevBar;
