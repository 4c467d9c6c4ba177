import { StyleSheet, Text } from 'react-native';
import { BAR_FONT_SCALE, colors, fonts } from '../theme';

/** The interface's own words. `inBar` text has a fixed height to fit in. */
const UiText = ({ variant = 'body', color, inBar, style, ...props }) => (
  <Text
    maxFontSizeMultiplier={inBar ? BAR_FONT_SCALE : undefined}
    style={[styles[variant], color && { color }, style]}
    {...props}
  />
);

const styles = StyleSheet.create({
  heading: { fontFamily: fonts.bold, fontSize: 22, color: colors.primary },
  label: { fontFamily: fonts.bold, fontSize: 15, color: colors.primary },
  tag: { fontFamily: fonts.bold, fontSize: 12, color: colors.primary },
  body: { fontFamily: fonts.medium, fontSize: 15, lineHeight: 23, color: colors.ink },
  small: { fontFamily: fonts.medium, fontSize: 13, lineHeight: 18, color: colors.ink },
});

export default UiText;
