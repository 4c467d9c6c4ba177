import { useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../theme';
import BannerMessage from './BannerMessage';

const SHOWN_MS = 5000;

/** A message over the foot of the page that goes by itself. */
const NoticeMessage = ({ text }) => {
  const [isShown, setIsShown] = useState(true);

  useEffect(() => {
    const timer = setTimeout(() => setIsShown(false), SHOWN_MS);
    return () => clearTimeout(timer);
  }, []);

  return isShown && <BannerMessage tone="info" text={text} style={styles.notice} />;
};

const styles = StyleSheet.create({
  notice: {
    position: 'absolute',
    left: space.s,
    right: space.s,
    bottom: space.s,
    pointerEvents: 'none',
  },
});

export default NoticeMessage;
