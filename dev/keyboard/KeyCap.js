import CapText from '../../components/CapText';
import Icon from '../../components/Icon';

const KeyCap = ({ entry: { name, label, icon, hint, caption }, paint, style, ...props }) => (
  <div
    role="button"
    aria-label={name}
    style={{ ...styles.cap, background: paint.fill, color: paint.hint, ...style }}
    {...props}
  >
    {icon ? (
      <Icon name={icon} color={paint.ink} />
    ) : (
      <CapText size={caption ? 19 : 22} color={paint.ink}>
        {label}
      </CapText>
    )}
    {hint && <span style={styles.hint}>{hint}</span>}
    {caption}
  </div>
);

const styles = {
  cap: {
    position: 'relative',
    display: 'flex',
    flexDirection: 'column',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: 0,
    overflow: 'hidden',
    borderRadius: 5,
    font: '7px sans-serif',
    textAlign: 'center',
    cursor: 'pointer',
  },
  hint: { position: 'absolute', top: 1, right: 3, fontSize: 9 },
};

export default KeyCap;
