import { StyleSheet } from 'react-native';
import { space } from '../theme';
import BannerMessage from './BannerMessage';

const NotSavedMessage = ({ cause }) =>
  cause ? <BannerMessage text={`Not saved – ${cause}`} style={styles.banner} /> : null;

const styles = StyleSheet.create({
  banner: { marginHorizontal: space.s, marginTop: space.s },
});

export default NotSavedMessage;
