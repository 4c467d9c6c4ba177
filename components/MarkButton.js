import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { takesSecond } from '../hebrew/pointing';
import { colors } from '../theme';
import CapText from './CapText';
import KeyButton from './KeyButton';
import UiText from './UiText';

/** A key of the pointing panel. Rare marks look alike, so theirs are `isNamed`. */
const MarkButton = ({ definition: { name, mark, kind, cap }, isOn, isNamed, onMark }) => {
  const color = isOn ? colors.white : colors.ink;
  return (
    <KeyButton
      label={name}
      isOn={isOn}
      isPaper={kind !== 'accent'}
      onPress={() => onMark(mark, false)}
      onSecond={takesSecond(mark) ? () => onMark(mark, true) : undefined}
    >
      <CapText size={isNamed ? 20 : 26} color={color}>
        {cap}
      </CapText>
      {isNamed && (
        <UiText allowFontScaling={false} color={color} numberOfLines={2} style={styles.name}>
          {name}
        </UiText>
      )}
    </KeyButton>
  );
};

const styles = StyleSheet.create({
  name: { height: 19, marginTop: -3, fontSize: 8, lineHeight: 9, textAlign: 'center' },
});

export default memo(MarkButton);
